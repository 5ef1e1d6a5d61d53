package item

import (
	"strings"

	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/extension"
	markdowntext "github.com/yuin/goldmark/text"
	"github.com/yuin/goldmark/util"
)

var markdownParser = goldmark.New(goldmark.WithExtensions(extension.Strikethrough, extension.Table)).Parser()

// extractPlainText returns the words that a reader of markdown sees, on one line.
func extractPlainText(markdown string) string {
	source := []byte(markdown)
	var output strings.Builder
	writePlainText(&output, markdownParser.Parse(markdowntext.NewReader(source)), source)
	return strings.Join(strings.Fields(output.String()), " ")
}

func writePlainText(output *strings.Builder, node ast.Node, source []byte) {
	switch node := node.(type) {
	case *ast.Image:
		return
	case *ast.AutoLink:
		output.Write(node.Label(source))
	case *ast.Text:
		output.Write(util.UnescapePunctuations(util.ResolveEntityNames(node.Value(source))))
		if node.SoftLineBreak() || node.HardLineBreak() {
			output.WriteByte(' ')
		}
	// The app shows HTML as text.
	case *ast.RawHTML:
		output.Write(node.Segments.Value(source))
	case *ast.HTMLBlock, *ast.CodeBlock, *ast.FencedCodeBlock:
		output.Write(node.Lines().Value(source))
	}

	for child := node.FirstChild(); child != nil; child = child.NextSibling() {
		writePlainText(output, child, source)
	}
	if node.Type() == ast.TypeBlock {
		output.WriteByte(' ')
	}
}
