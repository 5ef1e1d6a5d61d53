package apitest

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"riverpost/server/internal/mail/mailtest"
	"riverpost/server/internal/user"
	"riverpost/server/internal/user/usertest"
)

// CreateGroup creates a group called name.
func (f *Fixture) CreateGroup(name string) user.Group {
	f.t.Helper()
	return usertest.CreateGroup(f.t, f.DB, name)
}

// SignInMember creates an approved member of groups and signs them in.
func (f *Fixture) SignInMember(groups ...user.Group) *Client {
	f.t.Helper()
	return f.SignIn(usertest.CreateMember(f.t, f.DB, groups...))
}

// SignInAdmin creates an admin who is a member of groups and signs them in.
func (f *Fixture) SignInAdmin(groups ...user.Group) *Client {
	f.t.Helper()
	return f.SignIn(usertest.CreateAdmin(f.t, f.DB, groups...))
}

// SignIn starts a new session for account.
func (f *Fixture) SignIn(account user.User) *Client {
	f.t.Helper()
	token, err := f.App.Auth.CreateSession(f.t.Context(), account.ID)
	require.NoError(f.t, err)
	client := f.NewClient(token)
	client.User = account
	return client
}

// RequestSignInCode returns the code that the server sends to email.
func (f *Fixture) RequestSignInCode(email string) string {
	f.t.Helper()
	f.Visitor.Post("/auth/code", Object{"email": email}).RequireStatus(http.StatusNoContent)
	return mailtest.FindSignInCode(f.Mailer.ListMessages(email)[0])
}

// SignInByEmail requests a code for email, and returns the response to its verification.
func (f *Fixture) SignInByEmail(email string) *Response {
	f.t.Helper()
	return f.Visitor.Post("/auth/verify", Object{"email": email, "code": f.RequestSignInCode(email)})
}
