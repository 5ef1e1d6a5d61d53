package file_test

import (
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/file"
	"riverpost/server/internal/file/filetest"
)

// insertEXIF adds an APP1 segment after the JPEG's start marker.
func insertEXIF(jpegContent, tiff []byte) []byte {
	payload := append([]byte("Exif\x00\x00"), tiff...)
	header := []byte{0xFF, 0xE1, 0, byte((len(payload) + 2) & 0xFF)}
	return slices.Concat(jpegContent[:2], header, payload, jpegContent[2:])
}

func createBigEndianTIFF(orientation byte) []byte {
	return []byte{'M', 'M', 0, 42, 0, 0, 0, 8, 0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0}
}

func createLittleEndianTIFF(orientation byte) []byte {
	return []byte{'I', 'I', 42, 0, 8, 0, 0, 0, 1, 0, 0x12, 0x01, 3, 0, 1, 0, 0, 0, orientation, 0, 0, 0, 0, 0, 0, 0}
}

// createPNGHeader returns a PNG that declares dimensions and has no pixels.
func createPNGHeader(width, height uint32) []byte {
	chunk := binary.BigEndian.AppendUint32([]byte("IHDR"), width)
	chunk = append(binary.BigEndian.AppendUint32(chunk, height), 8, 0, 0, 0, 0)
	content := append([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk...)
	return binary.BigEndian.AppendUint32(content, crc32.ChecksumIEEE(chunk))
}

func isDark(pixel color.Color) bool {
	red, _, _, _ := pixel.RGBA()
	return red < 0x8000
}

func findDarkCorner(source image.Image) string {
	right, bottom := source.Bounds().Dx()-1, source.Bounds().Dy()-1
	corners := map[string]image.Point{
		"top left": {0, 0}, "top right": {right, 0}, "bottom left": {0, bottom}, "bottom right": {right, bottom},
	}
	for name, point := range corners {
		if isDark(source.At(point.X, point.Y)) {
			return name
		}
	}
	return ""
}

func TestPhotoIsStoredUprightForEveryOrientation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)
	expectedByOrientation := map[byte]struct {
		size       image.Point
		darkCorner string
	}{
		1: {landscape, "top left"}, 2: {landscape, "top right"}, 3: {landscape, "bottom right"}, 4: {landscape, "bottom left"},
		5: {portrait, "top left"}, 6: {portrait, "top right"}, 7: {portrait, "bottom right"}, 8: {portrait, "bottom left"},
	}

	for orientation, expected := range expectedByOrientation {
		photo := f.uploadContent(insertEXIF(filetest.CreateJPEG(t, 64, 32), createBigEndianTIFF(orientation)))

		stored := f.decodeContent(photo, file.VariantOriginal)
		assert.Equal(t, expected.size, stored.Bounds().Size(), "orientation %d", orientation)
		assert.Equal(t, expected.darkCorner, findDarkCorner(stored), "orientation %d", orientation)
	}
}

func TestThumbnailOfLittleEndianPhotoIsUpright(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	photo := f.uploadContent(insertEXIF(filetest.CreateJPEG(t, 960, 480), createLittleEndianTIFF(6)))

	assert.Equal(t, image.Pt(240, 480), f.decodeContent(photo, file.VariantThumbnail).Bounds().Size())
}

func TestPhotoWithTruncatedEXIFIsAccepted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	tiff := createBigEndianTIFF(6)

	for _, length := range []int{0, 7, 9, 10, 21} {
		_, err := f.tryUpload(insertEXIF(filetest.CreateJPEG(t, 8, 8), tiff[:length]))

		assert.NoError(t, err, "EXIF length %d", length)
	}
}

func TestPhotoIsStoredWithoutMetadata(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	tiff := append(createBigEndianTIFF(1), "GPS 49.28N 123.12W"...)

	photo := f.uploadContent(insertEXIF(filetest.CreateJPEG(t, 64, 32), tiff))

	assert.NotRegexp(t, "Exif|GPS", string(f.readContent(photo, file.VariantOriginal)))
}

func TestThumbnailOfNoiseFitsTheSizeLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	noise := image.NewNRGBA(image.Rect(0, 0, 480, 480))
	_, err := rand.NewChaCha8([32]byte{}).Read(noise.Pix)
	require.NoError(t, err)

	picture := f.uploadContent(filetest.EncodePNG(t, noise))

	assert.LessOrEqual(t, len(f.readContent(picture, file.VariantThumbnail)), 25_000)
}

func TestThumbnailShowsTransparencyAsWhite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	picture := f.uploadContent(filetest.EncodePNG(t, image.NewNRGBA(image.Rect(0, 0, 600, 200))))

	assert.False(t, isDark(f.decodeContent(picture, file.VariantThumbnail).At(0, 0)))
}

func TestThumbnailOfOnePixelHighImageIsNotEmpty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	picture := f.uploadContent(filetest.CreatePNG(t, 2000, 1))

	assert.Equal(t, image.Pt(480, 1), f.decodeContent(picture, file.VariantThumbnail).Bounds().Size())
}

func TestImageOverFiftyMegapixelsIsRefusedBeforeDecoding(t *testing.T) {
	t.Parallel()

	_, err := newFixture(t).tryUpload(createPNGHeader(10_000, 5_001))

	assert.ErrorIs(t, err, file.ErrImageTooLarge)
}

func TestImageOfFiftyMegapixelsReachesTheDecoder(t *testing.T) {
	t.Parallel()

	_, err := newFixture(t).tryUpload(createPNGHeader(10_000, 5_000))

	assert.ErrorIs(t, err, file.ErrInvalidImage)
}

func TestImageWithEdgeOverTheLimitIsRefused(t *testing.T) {
	t.Parallel()

	_, err := newFixture(t).tryUpload(createPNGHeader(65_536, 1))

	assert.ErrorIs(t, err, file.ErrImageTooLarge)
}

func TestTruncatedPhotoIsRefused(t *testing.T) {
	t.Parallel()
	content := filetest.CreateJPEG(t, 640, 480)

	_, err := newFixture(t).tryUpload(content[:len(content)/2])

	assert.ErrorIs(t, err, file.ErrInvalidImage)
}
