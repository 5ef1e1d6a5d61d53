const isConditionMet = ({value}, sourceType, answer) => {
  switch (sourceType) {
    case 'checkbox':
      return value === (answer === true);
    case 'multichoice':
      return Array.isArray(answer) && answer.includes(value);
    default:
      return value === answer;
  }
};

/**
 * Returns the fields whose `showIf` is met by `answers`. A field that depends
 * on a hidden field is hidden too.
 */
export const listShownFields = (fields, answers) => {
  const shownTypes = new Map();
  for (const {key, type, showIf} of fields) {
    const sourceType = shownTypes.get(showIf?.key);
    if (
      !showIf ||
      (sourceType && isConditionMet(showIf, sourceType, answers[showIf.key]))
    ) {
      shownTypes.set(key, type);
    }
  }
  return fields.filter(({key}) => shownTypes.has(key));
};
