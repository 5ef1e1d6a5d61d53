package item

import (
	"regexp"
	"strings"

	"github.com/yuin/goldmark"
	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/extension"
	markdowntext "github.com/yuin/goldmark/text"
	"github.com/yuin/goldmark/util"

	"riverpost/server/internal/text"
)

const maxExcerptLength = 140

var (
	markdownParser = goldmark.New(goldmark.WithExtensions(extension.Strikethrough, extension.Table)).Parser()
	// U+166E is the full stop of Canadian syllabics.
	finalPunctuationPattern = regexp.MustCompile(`[.,:;!?…\x{166E}]["”’)]?$`)
)

// extractTextBlocks returns the text that a reader of markdown sees, with one element per heading,
// paragraph, list item or table cell.
func extractTextBlocks(markdown string) []string {
	source := []byte(markdown)
	var output strings.Builder
	writePlainText(&output, markdownParser.Parse(markdowntext.NewReader(source)), source)

	var blocks []string
	for line := range strings.Lines(output.String()) {
		if block := text.CollapseSpaces(line); block != "" {
			blocks = append(blocks, block)
		}
	}
	return blocks
}

// buildExcerpt returns the start of blocks on one line, with a separator after each block that
// does not end in punctuation.
func buildExcerpt(blocks []string) string {
	var excerpt strings.Builder
	separator := ""
	for _, block := range blocks {
		excerpt.WriteString(separator + block)
		separator = " · "
		if finalPunctuationPattern.MatchString(block) {
			separator = " "
		}
	}
	return text.Truncate(excerpt.String(), maxExcerptLength)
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
		output.WriteByte('\n')
	}
}
