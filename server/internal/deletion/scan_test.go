package deletion_test

import (
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"riverpost/server/internal/privacytest"
)

const (
	allColumnsQuery = `
		SELECT format('%I', table_name) AS table_name, format('%I', column_name) AS name, data_type
		FROM information_schema.columns WHERE table_schema = current_schema()`
	userForeignKeysQuery = `
		SELECT format('%s.%I', conrelid::regclass, attname) FROM pg_constraint
		JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
		WHERE contype = 'f' AND confrelid = 'users'::regclass`
)

// buildPersonalDataPattern matches the subject's id, name, address, phone, device token and texts.
func buildPersonalDataPattern(f *privacytest.Fixture) string {
	return "(?i)" + strings.Join([]string{f.Subject.User.ID.String(), privacytest.Marker, privacytest.Phone, f.DeviceToken}, "|")
}

func queryStrings(t *testing.T, f *privacytest.Fixture, query string, arguments ...any) (values []string) {
	t.Helper()
	require.NoError(t, f.DB.Session(t.Context()).Raw(query, arguments...).Scan(&values).Error)
	return values
}

// findColumns searches every column of every table for pattern, and returns "table.column" names.
func findColumns(t *testing.T, f *privacytest.Fixture, pattern string) []string {
	t.Helper()
	var columns []struct{ TableName, Name, DataType string }
	require.NoError(t, f.DB.Session(t.Context()).Raw(allColumnsQuery).Scan(&columns).Error)
	searches := make([]string, len(columns))
	for index, column := range columns {
		asText := column.Name + "::text"
		if column.DataType == "bytea" {
			asText = "encode(" + column.Name + ", 'escape')"
		}
		searches[index] = fmt.Sprintf("SELECT '%[1]s.%[2]s' FROM %[1]s WHERE %[3]s ~ @pattern", column.TableName, column.Name, asText)
	}
	return queryStrings(t, f, strings.Join(searches, " UNION "), map[string]any{"pattern": pattern})
}

// findStoredFiles returns the stored files whose name or content matches pattern.
func findStoredFiles(t *testing.T, f *privacytest.Fixture, pattern string) (names []string) {
	t.Helper()
	compiled := regexp.MustCompile(pattern)
	err := filepath.WalkDir(f.App.Config.StorageDirectory, func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		content, err := os.ReadFile(path)
		if compiled.MatchString(entry.Name()) || compiled.Match(content) {
			names = append(names, entry.Name())
		}
		return err
	})
	require.NoError(t, err)
	return names
}
