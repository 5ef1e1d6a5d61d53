// Package filetest generates file content for tests.
package filetest

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"testing"

	"github.com/stretchr/testify/require"
)

// CreatePDF returns sizeBytes bytes that content sniffing detects as a PDF.
func CreatePDF(sizeBytes int) []byte {
	content := bytes.Repeat([]byte{' '}, sizeBytes)
	copy(content, "%PDF-1.7\n")
	return content
}

// CreateJPEG returns a white JPEG whose top left quadrant is black.
func CreateJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, createImage(width, height), nil))
	return encoded.Bytes()
}

// CreatePNG returns a white PNG whose top left quadrant is black.
func CreatePNG(t testing.TB, width, height int) []byte {
	t.Helper()
	return EncodePNG(t, createImage(width, height))
}

// EncodePNG returns source as a PNG.
func EncodePNG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, source))
	return encoded.Bytes()
}

func createImage(width, height int) image.Image {
	canvas := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(canvas, canvas.Bounds(), image.NewUniform(color.White), image.Point{}, draw.Src)
	draw.Draw(canvas, image.Rect(0, 0, width/2, height/2), image.NewUniform(color.Black), image.Point{}, draw.Src)
	return canvas
}
