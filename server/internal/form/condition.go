package form

import "slices"

// Condition shows a field only while the earlier field with Key is shown and has Value.
type Condition struct {
	Key string `json:"key"`
	// Value is a bool for a checkbox, and an option for a choice or a multichoice.
	Value any `json:"value"`
}

// ListShownFields returns the fields whose conditions answers meet.
func ListShownFields(fields []Field, answers Answers) []Field {
	shownFields := make([]Field, 0, len(fields))
	shownTypes := make(map[string]FieldType, len(fields))
	for _, field := range fields {
		if condition := field.ShowIf; condition != nil {
			sourceType, isSourceShown := shownTypes[condition.Key]
			if !isSourceShown || !condition.isMet(sourceType, answers[condition.Key]) {
				continue
			}
		}
		shownFields = append(shownFields, field)
		shownTypes[field.Key] = field.Type
	}
	return shownFields
}

func (c Condition) isMet(sourceType FieldType, answer any) bool {
	switch sourceType {
	case TypeCheckbox:
		isChecked, _ := answer.(bool)
		return c.Value == isChecked
	case TypeMultiChoice:
		selection, _ := answer.([]any)
		return slices.Contains(selection, c.Value)
	default:
		return c.Value == answer
	}
}

func (c Condition) canBeMetBy(source Field) bool {
	if source.Key != c.Key {
		return false
	}
	switch value := c.Value.(type) {
	case bool:
		return source.Type == TypeCheckbox
	case string:
		return slices.Contains(source.Options, value)
	default:
		return false
	}
}
