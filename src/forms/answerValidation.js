import {isValid} from 'date-fns/isValid';
import {parseDate} from '../utils/dates';
import {countCodePoints} from '../utils/text';
import {listShownFields} from './conditions';

export const DEFAULT_MAX_LENGTH = 2000;

const MAX_NUMBER_LENGTH = 30;
const NUMBER_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// In "1,200" the comma can be a thousands separator or a decimal separator.
const AMBIGUOUS_NUMBER_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export const getMaxLength = field => field.maxLength ?? DEFAULT_MAX_LENGTH;

const validateText = (text, field) =>
  countCodePoints(text) > getMaxLength(field) ? 'too_long' : null;

const validateNumber = text => {
  if (text.length > MAX_NUMBER_LENGTH || !NUMBER_PATTERN.test(text)) {
    return 'invalid_number';
  }
  return AMBIGUOUS_NUMBER_PATTERN.test(text) ? 'ambiguous_number' : null;
};

const validateDate = text =>
  DATE_PATTERN.test(text) && isValid(parseDate(text)) ? null : 'invalid_date';

const validateSelection = (selection, {options}) =>
  selection.every(option => options.includes(option)) ? null : 'invalid_option';

const STRING_VALIDATORS = {
  text: validateText,
  longtext: validateText,
  number: validateNumber,
  date: validateDate,
  choice: (option, field) => validateSelection([option], field),
};

export const isAnswered = (field, answer) => {
  if (typeof answer === 'string') {
    return answer.trim() !== '';
  }
  if (Array.isArray(answer)) {
    return answer.length > 0;
  }
  const isUnchecked = field.type === 'checkbox' && answer === false;
  return answer !== undefined && answer !== null && !isUnchecked;
};

/** Returns the error code of `answer`, or null if it is valid for `field`. */
const validateAnswer = (field, answer) => {
  if (!isAnswered(field, answer)) {
    return field.required ? 'required' : null;
  }
  if (field.type === 'number' && typeof answer === 'number') {
    return null;
  }
  switch (field.type) {
    case 'file':
    case 'signature':
      return null;
    case 'checkbox':
      return answer === true ? null : 'invalid';
    case 'multichoice':
      return Array.isArray(answer)
        ? validateSelection(answer, field)
        : 'invalid';
    default:
      return typeof answer === 'string'
        ? STRING_VALIDATORS[field.type](answer.trim().normalize('NFC'), field)
        : 'invalid';
  }
};

/**
 * Returns the error codes of the shown fields, by key. The server applies the
 * same rules, and both test suites read its answer_cases.json.
 */
export const validateAnswers = (fields, answers) =>
  Object.fromEntries(
    listShownFields(fields, answers)
      .map(field => [field.key, validateAnswer(field, answers[field.key])])
      .filter(([, code]) => code),
  );
