package file

import (
	"path"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// maxNameBytes is the longest file name that Android's file systems accept.
const maxNameBytes = 255

const defaultBaseName = "Attachment"

// extensionsByMIME lists the preferred extension of each type first.
var extensionsByMIME = map[string][]string{
	MIMEPDF:  {".pdf"},
	MIMEJPEG: {".jpg", ".jpeg"},
	MIMEPNG:  {".png"},
}

// sanitizeName returns name in a form that is safe to save on a reader's
// device: no directories, no control characters, and an extension that matches
// mimeType.
func sanitizeName(name, mimeType string) string {
	name = name[strings.LastIndexAny(name, `/\`)+1:]
	name = strings.Map(dropControlCharacter, strings.ToValidUTF8(name, ""))
	name = strings.TrimSpace(norm.NFC.String(name))

	extension := path.Ext(name)
	baseName := strings.TrimSuffix(name, extension)
	if !slices.Contains(extensionsByMIME[mimeType], strings.ToLower(extension)) {
		baseName, extension = name, extensionsByMIME[mimeType][0]
	}

	baseName = strings.TrimLeft(baseName, ". ")
	if baseName == "" {
		baseName = defaultBaseName
	}
	return truncateUTF8(baseName, maxNameBytes-len(extension)) + extension
}

func dropControlCharacter(character rune) rune {
	if unicode.In(character, unicode.Cc, unicode.Bidi_Control) {
		return -1
	}
	return character
}

func truncateUTF8(value string, maxBytes int) string {
	return strings.ToValidUTF8(value[:min(len(value), maxBytes)], "")
}
