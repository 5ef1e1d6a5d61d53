package roster_test

import (
	"encoding/csv"
	"fmt"
	"math/rand/v2"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/roster"
	"riverpost/server/internal/user"
)

const propertySeedCount = 500

func pickRandom[T any](random *rand.Rand, options ...T) T {
	return options[random.IntN(len(options))]
}

func generateEntries(random *rand.Rand) []roster.Entry {
	entries := make([]roster.Entry, 1+random.IntN(8))
	for index := range entries {
		entries[index] = roster.Entry{
			Email:       fmt.Sprintf("%s%d@example.org", pickRandom(random, "ann", "o'neil", "a.b+c"), index),
			DisplayName: pickRandom(random, "", "Joe, Mary", `"Bob" Paul`, `Paul, "Bob"`, "ᒫᑲᕆᐟ; K̲ʷak̓ʷ", "=1+1", "Email"),
			Phone:       pickRandom(random, "", "2505550142", "+1 (250) 555-0142, ext. 7"),
			GroupNames:  pickRandom(random, nil, []string{"Elders"}, []string{"Métis", "Health staff"}),
		}
	}
	return entries
}

// encodeRandomly writes entries with a random delimiter, column order, padding and encoding.
func encodeRandomly(t *testing.T, random *rand.Rand, entries []roster.Entry) string {
	rows := [][]string{{pickRandom(random, "email", "E-mail", "EMAIL ADDRESS"), "Name", "Phone", "Groups", "Notes"}}
	for _, entry := range entries {
		groups := strings.Join(entry.GroupNames, pickRandom(random, ",", "; ", "\n"))
		rows = append(rows, []string{entry.Email, entry.DisplayName, entry.Phone, groups, pickRandom(random, "", "a,b;c\t\"\nd")})
	}
	records := [][]string{pickRandom(random, nil, []string{"Members; May, 2027"})}
	columnOrder := random.Perm(len(rows[0]))
	for _, cells := range rows {
		var record []string
		for _, columnIndex := range columnOrder {
			record = append(record, pickRandom(random, "", " ")+cells[columnIndex]+pickRandom(random, "", " ", "\u00A0"))
		}
		records = append(append(records, record), make([][]string, random.IntN(2))...)
	}

	var content strings.Builder
	writer := csv.NewWriter(&content)
	writer.Comma, writer.UseCRLF = pickRandom(random, ',', ';', '\t'), pickRandom(random, false, true)
	require.NoError(t, writer.WriteAll(records))
	target := pickRandom[encoding.Encoding](random, unicode.UTF8, unicode.UTF8BOM, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM))
	return encodeText(t, target, content.String())
}

func TestAnyCombinationOfVariationsRoundTrips(t *testing.T) {
	for seed := range uint64(propertySeedCount) {
		random := rand.New(rand.NewPCG(seed, 0))
		entries := generateEntries(random)

		content := encodeRandomly(t, random, entries)

		require.Equal(t, entries, parseEntries(t, content), "seed %d, content %q", seed, content)
	}
}

func FuzzParse(f *testing.F) {
	for _, content := range []string{cleanCSV, "sep=;\r\n" + semicolonCSV, "\xFF\xFEe\x00", encodeWorkbook(f, newWorkbook(f))} {
		f.Add([]byte(content))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		parsed, err := roster.Parse(content)
		if err != nil {
			require.NotEmpty(t, apperror.GetCode(err), "error %v would be a 500", err)
			return
		}
		isSeenEmail := map[string]bool{}
		for _, entry := range parsed.Entries {
			signInEmail, err := user.NormalizeEmail(entry.Email)
			require.NoError(t, err)
			require.Equal(t, signInEmail, entry.Email)
			require.False(t, isSeenEmail[entry.Email], "email %q is repeated", entry.Email)
			isSeenEmail[entry.Email] = true

			storedText := entry.DisplayName + entry.Phone + strings.Join(entry.GroupNames, "")
			require.True(t, utf8.ValidString(storedText) && !strings.ContainsRune(storedText, 0), "cannot store %q", storedText)
		}
	})
}
