import {formatNumber} from '../../../utils/text';
import {getLengthError} from '../../../utils/validation';
import {resolveCondition} from './conditions';

export const MAX_FIELD_COUNT = 200;
export const MAX_OPTION_COUNT = 50;
export const MAX_LABEL_LENGTH = 300;
export const MAX_HELP_TEXT_LENGTH = 500;
export const MAX_OPTION_LENGTH = 120;
const MAX_ANSWER_LENGTH = 10000;

const getOptionsError = options => {
  if (options.length === 0) {
    return 'Add at least one option';
  }
  if (new Set(options).size < options.length) {
    return 'Two options are the same';
  }
  return options
    .map(option => getLengthError(option, MAX_OPTION_LENGTH))
    .find(Boolean);
};

const getMaxLengthError = maxLength =>
  (maxLength < 1 || maxLength > MAX_ANSWER_LENGTH) &&
  `Enter a limit from 1 to ${formatNumber(MAX_ANSWER_LENGTH)}, in digits only`;

/** Returns a message for each invalid property of `field`. */
export const validateFieldDefinition = (field, earlierFields) => {
  const messages = {
    label: field.label
      ? getLengthError(field.label, MAX_LABEL_LENGTH)
      : 'Enter the question',
    options: field.options && getOptionsError(field.options),
    helpText: getLengthError(field.helpText, MAX_HELP_TEXT_LENGTH),
    maxLength:
      field.maxLength !== undefined && getMaxLengthError(field.maxLength),
    showIf:
      field.showIf &&
      !resolveCondition(field.showIf, earlierFields) &&
      'Choose the answer to an earlier question that shows this one',
  };
  return Object.fromEntries(
    Object.entries(messages).filter(([, message]) => message),
  );
};

/** Returns the first message for the field at `index`, if it is invalid. */
export const getFieldError = (fields, index) =>
  Object.values(
    validateFieldDefinition(fields[index], fields.slice(0, index)),
  )[0];

export const FIELDS_RULES = {
  validate: fields => {
    if (fields.length === 0) {
      return 'Add at least one question';
    }
    const invalidIndex = fields.findIndex((_, index) =>
      getFieldError(fields, index),
    );
    return invalidIndex === -1 || `Question ${invalidIndex + 1} isn’t finished`;
  },
};
