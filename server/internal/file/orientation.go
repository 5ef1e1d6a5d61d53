package file

import (
	"bytes"
	"encoding/binary"
	"image"
	"io"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/jpegmeta"
)

const (
	exifSignature      = "Exif\x00\x00"
	tiffHeaderBytes    = 8
	tiffEntryBytes     = 12
	orientationTag     = 0x0112
	uprightOrientation = 1
)

// readOrientation returns the EXIF orientation of a JPEG. An image whose
// metadata is missing or malformed counts as upright.
func readOrientation(content io.Reader) uint16 {
	metadata, err := jpegmeta.ExtractMetadata(content)
	if err != nil || metadata == nil {
		return uprightOrientation
	}
	return parseOrientation(bytes.TrimPrefix(metadata.ExifData(), []byte(exifSignature)))
}

// parseOrientation reads one tag from the first TIFF directory. It replaces
// imaging's EXIF parser, which trusts the counts and offsets in the file, so
// that malformed metadata can exhaust memory.
func parseOrientation(tiff []byte) uint16 {
	if len(tiff) < tiffHeaderBytes {
		return uprightOrientation
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int64(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return uprightOrientation
	}

	entries := tiff[directoryOffset+2:]
	entryCount := min(int(byteOrder.Uint16(tiff[directoryOffset:])), len(entries)/tiffEntryBytes)
	for index := range entryCount {
		entry := entries[index*tiffEntryBytes:]
		if byteOrder.Uint16(entry) == orientationTag {
			return byteOrder.Uint16(entry[8:])
		}
	}
	return uprightOrientation
}

// applyOrientation returns source as it is meant to be displayed.
func applyOrientation(source image.Image, orientation uint16) image.Image {
	switch orientation {
	case 2:
		return imaging.FlipH(source)
	case 3:
		return imaging.Rotate180(source)
	case 4:
		return imaging.FlipV(source)
	case 5:
		return imaging.Transpose(source)
	case 6:
		return imaging.Rotate270(source)
	case 7:
		return imaging.Transverse(source)
	case 8:
		return imaging.Rotate90(source)
	default:
		return source
	}
}
