import {formatNumber} from '../utils/text';
import {getMaxLength, validateAnswers} from './answerValidation';
import {listShownFields} from './conditions';

/**
 * What a member has entered. An answer is as in the API, except that a file is
 * `{localFile}` or `{serverFile}`, and a signature is a LocalSignature.
 *
 * @typedef {object} FormValues
 * @property {Object<string, any>} answers By field key.
 * @property {?object} signature The signature block of `requiresSignature`.
 */

/**
 * A shown field or the signature block. `name` is its path in FormValues.
 *
 * @typedef {{name: string, field: object, errorCode?: string}} Question
 */

const SIGNATURE_BLOCK = {type: 'signature', label: 'Signature', required: true};

const REQUIRED_MESSAGES = {
  text: 'Enter an answer',
  longtext: 'Enter an answer',
  number: 'Enter a number',
  date: 'Choose a date',
  choice: 'Choose one',
  multichoice: 'Choose at least one',
  checkbox: 'Check this box to continue',
  file: 'Add a photo or file',
  signature: 'Add a signature',
};

const INVALID_MESSAGES = {
  invalid: 'Answer this question again',
  invalid_number: 'Enter a number, like 2',
  ambiguous_number: 'Leave out the comma (1200), or use a point (1.2)',
  invalid_date: 'Choose a date',
  invalid_option: 'Choose from these options',
};

/** @returns {Question[]} In the order in which they are shown. */
export const listQuestions = (form, {answers, signature}) => {
  const errorCodes = validateAnswers(form.fields, answers);
  const questions = listShownFields(form.fields, answers).map(field => ({
    name: `answers.${field.key}`,
    field,
    errorCode: errorCodes[field.key],
  }));
  const signatureQuestion = {
    name: 'signature',
    field: SIGNATURE_BLOCK,
    errorCode: signature ? undefined : 'required',
  };
  return form.requiresSignature ? [...questions, signatureQuestion] : questions;
};

export const getQuestionErrorMessage = ({field, errorCode}) => {
  switch (errorCode) {
    case 'required':
      return REQUIRED_MESSAGES[field.type];
    case 'too_long':
      return `Use ${formatNumber(getMaxLength(field))} characters or fewer`;
    default:
      return INVALID_MESSAGES[errorCode];
  }
};

/** Counts the required questions, and those of them with a valid answer. */
export const getProgress = (form, values) => {
  const required = listQuestions(form, values).filter(
    ({field}) => field.required,
  );
  return {
    requiredCount: required.length,
    answeredCount: required.filter(({errorCode}) => !errorCode).length,
  };
};
