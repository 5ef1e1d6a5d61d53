package form_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/form"
)

type answerCase struct {
	Name            string
	Fields          []form.Field
	Answers         form.Answers
	ExpectedAnswers form.Answers
	ExpectedErrors  map[string]string
}

func getErrorCodes(err error) map[string]string {
	codes := map[string]string{}
	for _, fieldError := range apperror.GetFieldErrors(err) {
		codes[fieldError.Field] = fieldError.Code
	}
	return codes
}

func TestValidateAnswersMatchesTheCasesSharedWithTheApp(t *testing.T) {
	content, err := os.ReadFile("testdata/answer_cases.json")
	require.NoError(t, err)
	var cases []answerCase
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)

	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			expectedCodes := map[string]string{}
			for key, code := range testCase.ExpectedErrors {
				expectedCodes["answers."+key] = code
			}

			answers, err := form.ValidateAnswers(testCase.Fields, testCase.Answers)

			assert.Equal(t, expectedCodes, getErrorCodes(err))
			assert.Equal(t, testCase.ExpectedAnswers, answers)
		})
	}
}

func TestAnswerWithoutFieldIsRefused(t *testing.T) {
	_, err := form.ValidateAnswers([]form.Field{{Key: "name", Type: form.TypeText}}, form.Answers{"age": "70"})

	assert.Equal(t, map[string]string{"answers.age": "unknown_field"}, getErrorCodes(err))
}

func TestConditionOnAnAnswerOfTheWrongTypeIsNotMet(t *testing.T) {
	fields := []form.Field{
		{Key: "travel", Type: form.TypeChoice, Options: []string{"Van"}},
		{Key: "plate", Type: form.TypeText, ShowIf: &form.Condition{Key: "travel", Value: "Van"}},
	}

	shownFields := form.ListShownFields(fields, form.Answers{"travel": map[string]any{}})

	assert.Equal(t, fields[:1], shownFields)
}

func TestFormatAnswer(t *testing.T) {
	cases := []struct {
		fieldType form.FieldType
		value     any
		expected  string
	}{
		{form.TypeText, nil, ""},
		{form.TypeNumber, 1234567890.0, "1234567890"},
		{form.TypeCheckbox, true, "Yes"},
		{form.TypeCheckbox, false, "No"},
		{form.TypeMultiChoice, []any{"Bus", "Ferry"}, "Bus; Ferry"},
		{form.TypeFile, "/files/1", "Letter.pdf"},
		{form.TypeSignature, "/files/1", "Signed"},
	}
	for _, testCase := range cases {
		formatted := form.Field{Type: testCase.fieldType}.FormatAnswer(testCase.value, map[string]string{"/files/1": "Letter.pdf"})

		assert.Equal(t, testCase.expected, formatted)
	}
}
