package file

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"

	"github.com/kovidgoyal/imaging"
)

// MaxThumbnailBytes is the size limit of every thumbnail.
const MaxThumbnailBytes = 25_000

const (
	maxThumbnailEdge = 480
	thumbnailQuality = 70
)

// encodeThumbnail returns source as a JPEG, with its dimensions reduced until
// it fits MaxThumbnailBytes.
func encodeThumbnail(source image.Image) ([]byte, error) {
	largest := flattenOnWhite(imaging.Fit(source, maxThumbnailEdge, maxThumbnailEdge, imaging.Box))
	for edge := maxThumbnailEdge; ; edge = edge * 4 / 5 {
		var encoded bytes.Buffer
		candidate := imaging.Fit(largest, edge, edge, imaging.CatmullRom)
		if err := jpeg.Encode(&encoded, candidate, &jpeg.Options{Quality: thumbnailQuality}); err != nil {
			return nil, fmt.Errorf("encode thumbnail with edge %d: %w", edge, err)
		}
		if encoded.Len() <= MaxThumbnailBytes {
			return encoded.Bytes(), nil
		}
	}
}

// flattenOnWhite removes transparency, which JPEG would encode as black.
func flattenOnWhite(source image.Image) image.Image {
	bounds := source.Bounds()
	flattened := image.NewRGBA(bounds)
	draw.Draw(flattened, bounds, image.White, image.Point{}, draw.Src)
	draw.Draw(flattened, bounds, source, bounds.Min, draw.Over)
	return flattened
}
