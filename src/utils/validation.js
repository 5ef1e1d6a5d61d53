import {countCodePoints, formatNumber} from './text';

/** Returns react-hook-form rules that refuse empty or whitespace-only text. */
export const requireText = message => ({
  validate: {hasText: value => Boolean(value?.trim()) || message},
});

/** Returns a message if text has more than maxLength code points. */
export const getLengthError = (text, maxLength) =>
  countCodePoints(text ?? '') > maxLength
    ? `Use ${formatNumber(maxLength)} characters or fewer`
    : undefined;

/** Adds a limit in code points; react-hook-form's maxLength counts UTF-16 units. */
export const addMaxLengthRule = (rules, maxLength) => {
  if (!maxLength) {
    return rules;
  }
  const validators =
    typeof rules?.validate === 'function'
      ? {validate: rules.validate}
      : rules?.validate;
  return {
    ...rules,
    validate: {
      ...validators,
      maxLength: value => getLengthError(value, maxLength),
    },
  };
};
