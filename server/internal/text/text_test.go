package text_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/text"
)

func TestCountCharactersCountsCodePointsAfterNFC(t *testing.T) {
	for value, expectedCount := range map[string]int{"": 0, "ᐊᐃ": 2, "🔥": 1, "e\u0301": 1, "y\u0313": 2} {
		assert.Equal(t, expectedCount, text.CountCharacters(value), value)
	}
}

func TestFoldRemovesCaseAccentsAndSpacing(t *testing.T) {
	for value, expected := range map[string]string{
		"  THÉRÈSE\n Joe ": "therese joe",
		"Nəxʷsƛ̕ay̓əmúcən": "nəxwsƛayəmucən",
		"Mi’kmaq":          "mi'kmaq",
	} {
		assert.Equal(t, expected, text.Fold(value))
	}
}

func TestFoldReplacesStrokedAndDotlessLetters(t *testing.T) {
	assert.Equal(t, "tlicho lutsel k'e sencoten", text.Fold("Tłı̨chǫ Łutsël K’é SENĆOŦEN"))
}

func TestFoldKeepsSyllabics(t *testing.T) {
	assert.Equal(t, "ᓀᐦᐃᔭᐍᐏᐣ", text.Fold("ᓀᐦᐃᔭᐍᐏᐣ"))
}

func TestBuildContainsPatternEscapesWildcards(t *testing.T) {
	assert.Equal(t, `%50\% a\_b \\ \%%`, text.BuildContainsPattern(`50% A_B \ ％`))
}

func TestTruncateKeepsTextThatFits(t *testing.T) {
	assert.Equal(t, "ᐊᐃᐅ", text.Truncate("ᐊᐃᐅ", 3))
}

func TestTruncateCountsItsEllipsis(t *testing.T) {
	assert.Equal(t, "ᐊᐃ…", text.Truncate("ᐊᐃᐅᐁ", 3))
}

func TestTruncateKeepsCombiningMarksWithTheirLetter(t *testing.T) {
	assert.Equal(t, "a…", text.Truncate("ay\u0313əm", 3))
}

func TestRequireNonBlankRejectsWhiteSpace(t *testing.T) {
	_, err := text.RequireNonBlank("title", " \n\u00a0")

	fieldErrors := apperror.GetFieldErrors(err)
	require.Len(t, fieldErrors, 1)
	assert.Equal(t, "title", fieldErrors[0].Field)
}
