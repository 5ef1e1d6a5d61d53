/** Swaps the field at `index` with the one `offset` positions away. */
export const moveField = (fields, index, offset) => {
  const reordered = [...fields];
  reordered[index] = fields[index + offset];
  reordered[index + offset] = fields[index];
  return reordered;
};

/** Fields that depended on the removed one become unconditional. */
export const removeField = (fields, key) =>
  fields
    .filter(field => field.key !== key)
    .map(field =>
      field.showIf?.key === key ? {...field, showIf: undefined} : field,
    );

/**
 * Replaces the field with the key of `editedField`, or appends it.
 *
 * @param {Map<string, string>} renamedOptions New labels by previous label.
 *   Conditions on those options follow them.
 */
export const upsertField = (fields, editedField, renamedOptions) => {
  const {key} = editedField;
  if (!fields.some(field => field.key === key)) {
    return [...fields, editedField];
  }
  return fields.map(field => {
    if (field.showIf?.key === key && renamedOptions.has(field.showIf.value)) {
      return {
        ...field,
        showIf: {key, value: renamedOptions.get(field.showIf.value)},
      };
    }
    return field.key === key ? editedField : field;
  });
};
