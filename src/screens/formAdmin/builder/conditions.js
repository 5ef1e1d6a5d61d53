const CHECKBOX_VALUES = [
  {value: true, label: 'Checked'},
  {value: false, label: 'Not checked'},
];

/** Returns the answers to `field` that a condition can test for, as {value, label}. */
export const listConditionValues = field =>
  field?.type === 'checkbox'
    ? CHECKBOX_VALUES
    : [...new Set(field?.options)].map(option => ({
        value: option,
        label: option,
      }));

export const listConditionSources = earlierFields =>
  earlierFields.filter(field => listConditionValues(field).length > 0);

/** Returns the labels that `showIf` refers to, or null if no answer can meet it. */
export const resolveCondition = (showIf, earlierFields) => {
  const source = earlierFields.find(field => field.key === showIf.key);
  const answer = listConditionValues(source).find(
    ({value}) => value === showIf.value,
  );
  return answer ? {sourceLabel: source.label, valueLabel: answer.label} : null;
};

export const listDependentFields = (fields, key) =>
  fields.filter(field => field.showIf?.key === key);
