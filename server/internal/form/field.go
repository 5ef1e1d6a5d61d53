package form

import (
	"fmt"
	"slices"
	"strings"

	"riverpost/server/internal/apperror"
	"riverpost/server/internal/text"
)

// FieldType is the kind of answer that a Field takes.
type FieldType string

// The field types.
const (
	TypeText        FieldType = "text"
	TypeLongText    FieldType = "longtext"
	TypeNumber      FieldType = "number"
	TypeDate        FieldType = "date"
	TypeChoice      FieldType = "choice"
	TypeMultiChoice FieldType = "multichoice"
	TypeCheckbox    FieldType = "checkbox"
	TypeFile        FieldType = "file"
	TypeSignature   FieldType = "signature"
)

// DefaultMaxLength is the limit, in code points, of a text field without MaxLength.
const DefaultMaxLength = 2000

// Field is one question. Its JSON encoding is the API's FormField schema and the stored value.
type Field struct {
	Key       string     `json:"key"`
	Label     string     `json:"label"`
	Type      FieldType  `json:"type"`
	Required  bool       `json:"required"`
	HelpText  string     `json:"helpText,omitempty"`
	Options   []string   `json:"options,omitempty"`
	MaxLength int        `json:"maxLength,omitempty"`
	ShowIf    *Condition `json:"showIf,omitempty"`
}

// normalizeFields trims the text of fields, discards the properties that their types do not use,
// and checks the rules that the API schema cannot express.
func normalizeFields(fields []Field) ([]Field, error) {
	normalized := make([]Field, 0, len(fields))
	for index, field := range fields {
		field, err := normalizeField(fmt.Sprintf("fields.%d", index), field, normalized)
		if err != nil {
			return nil, err
		}
		normalized = append(normalized, field)
	}
	return normalized, nil
}

func normalizeField(path string, field Field, earlierFields []Field) (Field, error) {
	if slices.ContainsFunc(earlierFields, func(earlier Field) bool { return earlier.Key == field.Key }) {
		return Field{}, apperror.InvalidField(path+".key", "duplicate", "key %q is used by an earlier field", field.Key)
	}
	if field.ShowIf != nil && !slices.ContainsFunc(earlierFields, field.ShowIf.canBeMetBy) {
		return Field{}, apperror.InvalidField(path+".showIf", "invalid",
			"no earlier choice or checkbox field has key %q and value %v", field.ShowIf.Key, field.ShowIf.Value)
	}

	var err error
	if field.Label, err = text.RequireNonBlank(path+".label", field.Label); err != nil {
		return Field{}, err
	}
	if field.Options, err = normalizeOptions(path+".options", field); err != nil {
		return Field{}, err
	}
	field.HelpText = strings.TrimSpace(field.HelpText)
	if field.Type != TypeText && field.Type != TypeLongText {
		field.MaxLength = 0
	}
	return field, nil
}

func normalizeOptions(path string, field Field) ([]string, error) {
	if field.Type != TypeChoice && field.Type != TypeMultiChoice {
		return nil, nil
	}
	if len(field.Options) == 0 {
		return nil, apperror.InvalidField(path, "required", "type %q requires at least one option", field.Type)
	}
	options := make([]string, 0, len(field.Options))
	for _, option := range field.Options {
		option, err := text.RequireNonBlank(path, option)
		if err != nil {
			return nil, err
		}
		if slices.Contains(options, option) {
			return nil, apperror.InvalidField(path, "duplicate", "option %q occurs twice", option)
		}
		options = append(options, option)
	}
	return options, nil
}
