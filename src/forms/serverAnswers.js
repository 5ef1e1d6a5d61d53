import {isAnswered} from './answerValidation';
import {listShownFields} from './conditions';

/** Returns the shown fields that have an answer, which are the ones to send. */
export const listAnsweredFields = ({form, answers}) =>
  listShownFields(form.fields, answers).filter(field =>
    isAnswered(field, answers[field.key]),
  );

/**
 * Converts the answers of a submission or a revision to those of FormValues.
 * Without `fieldSignatures`, signature fields are left unanswered.
 */
export const parseServerAnswers = ({form, answers, fieldSignatures}, files) => {
  const parseAnswer = ({key, type}) => {
    switch (type) {
      case 'file': {
        const serverFile = files.find(({path}) => path === answers[key]);
        return serverFile ? {serverFile} : null;
      }
      case 'signature':
        return fieldSignatures?.[key] ?? null;
      case 'number':
        return String(answers[key]);
      default:
        return answers[key];
    }
  };

  return Object.fromEntries(
    listAnsweredFields({form, answers}).map(field => [
      field.key,
      parseAnswer(field),
    ]),
  );
};

/**
 * Converts the answers of FormValues to those of a request. A local file is
 * left out unless `getUploadedPath(key, localFile)` returns its server path.
 */
export const formatServerAnswers = ({form, answers}, getUploadedPath) => {
  const formatAnswer = key => {
    const {localFile, serverFile} = answers[key];
    return localFile
      ? getUploadedPath(key, localFile)
      : (serverFile?.path ?? answers[key]);
  };

  return Object.fromEntries(
    listAnsweredFields({form, answers})
      .map(({key}) => [key, formatAnswer(key)])
      .filter(([, answer]) => answer !== undefined),
  );
};
