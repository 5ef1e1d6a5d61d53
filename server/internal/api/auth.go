package api

import (
	"context"

	"riverpost/server/internal/auth"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/profile"
)

// AuthHandler serves sign-in and sign-out.
type AuthHandler struct {
	Auth     *auth.Service
	Profiles *profile.Service
}

// SendSignInCode handles POST /auth/code.
func (h AuthHandler) SendSignInCode(
	ctx context.Context, request openapi.SendSignInCodeRequestObject,
) (openapi.SendSignInCodeResponseObject, error) {
	if err := h.Auth.SendCode(ctx, request.Body.Email); err != nil {
		return nil, err
	}
	return openapi.SendSignInCode204Response{}, nil
}

// VerifySignInCode handles POST /auth/verify.
func (h AuthHandler) VerifySignInCode(
	ctx context.Context, request openapi.VerifySignInCodeRequestObject,
) (openapi.VerifySignInCodeResponseObject, error) {
	result, err := h.Auth.SignIn(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	me, err := h.Profiles.GetProfile(ctx, result.User)
	if err != nil {
		return nil, err
	}
	return openapi.VerifySignInCode200JSONResponse{Token: result.Token, User: toUserResponse(me)}, nil
}

// DeleteSession handles DELETE /auth/session.
func (h AuthHandler) DeleteSession(
	ctx context.Context, _ openapi.DeleteSessionRequestObject,
) (openapi.DeleteSessionResponseObject, error) {
	if err := h.Auth.RevokeSession(ctx, getSession(ctx).ID); err != nil {
		return nil, err
	}
	return openapi.DeleteSession204Response{}, nil
}
