package api

import (
	"time"

	"riverpost/server/internal/file"
	"riverpost/server/internal/openapi"
	"riverpost/server/internal/signature"
)

func toSignatureInput(path *string, signedAt *time.Time, method *openapi.SignatureMethod) signature.Input {
	return signature.Input{Path: path, SignedAt: signedAt, Method: signature.Method(getValue(method))}
}

func toSignatureResponse(stored signature.Signature) openapi.Signature {
	return openapi.Signature{
		Path:     file.FormatPath(stored.FileID),
		SignedAt: stored.SignedAt,
		Method:   openapi.SignatureMethod(stored.Method),
	}
}
