import {formatServerAnswers, listAnsweredFields} from './serverAnswers';

const SIGNATURE_FILE_KEY = 'signature';

const getAnswerFileKey = fieldKey => `answers.${fieldKey}`;

/**
 * Returns the `payload` and `files` of the queue entry that submits `draft`.
 * Attachments that are already uploaded are not among the files.
 */
export const createSubmitContent = (draft, deviceId) => {
  const files = {};
  for (const {key} of listAnsweredFields(draft)) {
    const {localFile} = draft.answers[key];
    if (localFile && !draft.uploadedPaths[localFile.path]) {
      files[getAnswerFileKey(key)] = localFile;
    }
  }
  if (draft.signature) {
    files[SIGNATURE_FILE_KEY] = draft.signature.localFile;
  }
  return {payload: {draft, deviceId}, files};
};

const getFieldSignatures = draft =>
  Object.fromEntries(
    listAnsweredFields(draft)
      .filter(({type}) => type === 'signature')
      .map(({key}) => {
        const {signedAt, method} = draft.answers[key];
        return [key, {signedAt, method}];
      }),
  );

/** Returns the request body of a queue entry whose files have been uploaded. */
export const createSubmitInput = ({payload: {draft, deviceId}, filePaths}) => ({
  formId: draft.formId,
  formVersion: draft.form.version,
  answers: formatServerAnswers(
    draft,
    (key, {path}) =>
      draft.uploadedPaths[path] ?? filePaths[getAnswerFileKey(key)],
  ),
  signaturePath: filePaths[SIGNATURE_FILE_KEY],
  signedAt: draft.signature?.signedAt,
  signatureMethod: draft.signature?.method,
  fieldSignatures: getFieldSignatures(draft),
  baseDraftVersion: draft.baseDraftVersion,
  deviceId,
});
