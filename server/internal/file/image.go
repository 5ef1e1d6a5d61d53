package file

import (
	"bufio"
	"bytes"
	"context"
	"fmt"
	"image"
	"io"
	"math"
	"runtime"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"
)

const (
	maxPixelCount = 50_000_000
	// maxImageEdge is JPEG's own limit. Resizing a longer PNG allocates in
	// proportion to its edge instead of its pixel count.
	maxImageEdge = 65_535
	// maxStoredPixelCount keeps a decoded image below the 100 MB that Android
	// can draw.
	maxStoredPixelCount = 16_000_000
	// decodePixelBudget bounds the pixels being decoded at one time, and so the
	// memory. An image above the budget is decoded alone.
	decodePixelBudget = 25_000_000
	// storedJPEGQuality equals the app's, so that its photos do not grow.
	storedJPEGQuality = 80
)

type encodedImage struct {
	original  []byte
	thumbnail []byte
}

type imageProcessor struct {
	pixelBudget *semaphore.Weighted
}

func newImageProcessor() imageProcessor {
	return imageProcessor{pixelBudget: semaphore.NewWeighted(decodePixelBudget)}
}

// processImage checks the dimensions of content, waits for its share of the pixel
// budget and transcodes it.
func (p imageProcessor) processImage(ctx context.Context, mimeType string, content *io.SectionReader) (encodedImage, error) {
	config, _, err := image.DecodeConfig(readFromStart(content))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return encodedImage{}, ErrInvalidImage
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount > maxPixelCount || max(config.Width, config.Height) > maxImageEdge {
		return encodedImage{}, ErrImageTooLarge
	}

	weight := min(pixelCount, decodePixelBudget)
	if err := p.pixelBudget.Acquire(ctx, weight); err != nil {
		return encodedImage{}, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer p.pixelBudget.Release(weight)
	if pixelCount > maxStoredPixelCount {
		// Otherwise the next image is decoded before this one is collected.
		defer runtime.GC()
	}
	return transcodeImage(mimeType, content)
}

// transcodeImage encodes the pixels of content again, upright. No metadata
// survives, because the encoders write none.
func transcodeImage(mimeType string, content *io.SectionReader) (encodedImage, error) {
	// imaging.Decode would also decode every frame of an animated PNG, which
	// the pixel count does not bound.
	decoded, _, err := image.Decode(readFromStart(content))
	if err != nil {
		return encodedImage{}, ErrInvalidImage
	}
	decoded = limitPixelCount(decoded)
	format := imaging.PNG
	if mimeType == MIMEJPEG {
		format = imaging.JPEG
		decoded = applyOrientation(decoded, readOrientation(readFromStart(content)))
	}

	var original bytes.Buffer
	if err := imaging.Encode(&original, decoded, format, imaging.JPEGQuality(storedJPEGQuality)); err != nil {
		return encodedImage{}, fmt.Errorf("encode %s: %w", mimeType, err)
	}
	thumbnail, err := encodeThumbnail(decoded)
	return encodedImage{original: original.Bytes(), thumbnail: thumbnail}, err
}

func limitPixelCount(source image.Image) image.Image {
	width, height := float64(source.Bounds().Dx()), float64(source.Bounds().Dy())
	scale := math.Sqrt(maxStoredPixelCount / (width * height))
	if scale >= 1 {
		return source
	}
	// Collects the decoder's buffers, up to 600 MB for a progressive JPEG.
	runtime.GC()
	return imaging.Resize(source, int(width*scale), int(height*scale), imaging.Linear)
}

func readFromStart(content *io.SectionReader) io.Reader {
	return bufio.NewReader(io.NewSectionReader(content, 0, content.Size()))
}
