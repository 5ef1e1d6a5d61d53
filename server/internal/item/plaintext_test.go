package item

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestExcerptOfMarkdown(t *testing.T) {
	testCases := []struct{ name, markdown, expected string }{
		{"emphasis", "**Free** for *Elders* ~~only~~", "Free for Elders only"},
		{"blocks", "# Lunch\n\n- Soup\n- Bannock\n\n> At noon", "Lunch · Soup · Bannock · At noon"},
		{"blocks with final punctuation", "She said “Welcome!”\n\nBring:\n\n- A bowl", "She said “Welcome!” Bring: A bowl"},
		{"line break", "First\nsecond", "First second"},
		{"link", "[Call us](tel:2505550100)", "Call us"},
		{"autolink", "<https://example.org>", "https://example.org"},
		{"image", "![poster](https://example.org/a.png) Feast", "Feast"},
		{"escapes", `5 \* 3 &amp; more`, "5 * 3 & more"},
		{"table", "| Day | Time |\n|---|---|\n| Mon | 9 |", "Day · Time · Mon · 9"},
		{"indented text", "    Dear members", "Dear members"},
		{"angle brackets", "Write <your name> here", "Write <your name> here"},
		{"combining marks", "Nəxʷsƛ̕ay̓əmúcən", "Nəxʷsƛ̕ay̓əmúcən"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, buildExcerpt(extractTextBlocks(testCase.markdown)))
		})
	}
}
