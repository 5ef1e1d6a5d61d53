package api

import (
	"context"
	"mime/multipart"
	"net/url"
	"unicode/utf8"

	"riverpost/server/internal/apperror"
)

// openUpload returns the part named "file" of a multipart request.
func openUpload(ctx context.Context) (*multipart.Part, error) {
	reader := getMultipartReader(ctx)
	for {
		part, err := reader.NextPart()
		if err != nil {
			return nil, apperror.InvalidField("file", "required", "multipart body has no part named file").WithCause(err)
		}
		if part.FormName() == "file" {
			return part, nil
		}
	}
}

// decodeFileName reverses the percent-encoding that React Native applies to the name of a part.
// Other clients send the name as it is, and it may contain a percent sign.
func decodeFileName(name string) string {
	decodedName, err := url.PathUnescape(name)
	if err != nil || !utf8.ValidString(decodedName) {
		return name
	}
	return decodedName
}
