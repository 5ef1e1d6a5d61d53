package user

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/text"
)

const (
	maxEmailBytes = 254
	maxPhoneBytes = 40
)

// phonePattern matches 7 to 15 digits with the usual separators, and an optional extension.
var phonePattern = regexp.MustCompile(`(?i)^\+?([ ().-]*\d){7,15}(,? ?(x|ext\.?) ?\d{1,6})?$`)

// NormalizeEmail returns email trimmed and in lower case, the form that identifies an account.
// It returns an error for the field "email" unless that is one bare address with a dotted domain.
func NormalizeEmail(email string) (string, error) {
	normalized := text.Normalize(strings.ToLower(strings.TrimSpace(email)))
	if !isBareAddress(normalized) {
		return "", apperror.InvalidField("email", "invalid", "value must be an address of the form name@example.org")
	}
	return normalized, nil
}

// NormalizePhone returns phone with single spaces, or nil if it is blank.
// It returns an error for the field "phone" unless that can be dialled.
func NormalizePhone(phone string) (*string, error) {
	normalized := text.CollapseSpaces(phone)
	if normalized == "" {
		return nil, nil //nolint:nilnil // nil is the column value of an absent phone number.
	}
	if len(normalized) > maxPhoneBytes || !phonePattern.MatchString(normalized) {
		return nil, apperror.InvalidField("phone", "invalid", "value must be a phone number of 7 to 15 digits")
	}
	return &normalized, nil
}

func isBareAddress(email string) bool {
	isInvisible := func(codePoint rune) bool { return !unicode.IsPrint(codePoint) }
	if len(email) > maxEmailBytes || strings.ContainsFunc(email, isInvisible) {
		return false
	}
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email {
		return false
	}
	_, domain, _ := strings.Cut(email, "@")
	return strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}
