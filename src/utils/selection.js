/**
 * Returns whether optionValue is selected, and the value that pressing it
 * produces. With isMultiple, value is an array of option values.
 */
export const getOptionState = ({value, optionValue, isMultiple}) => {
  if (!isMultiple) {
    return {isSelected: value === optionValue, nextValue: optionValue};
  }
  const selectedValues = value ?? [];
  const isSelected = selectedValues.includes(optionValue);
  return {
    isSelected,
    nextValue: isSelected
      ? selectedValues.filter(selectedValue => selectedValue !== optionValue)
      : [...selectedValues, optionValue],
  };
};
