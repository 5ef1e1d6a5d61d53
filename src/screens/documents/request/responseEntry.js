/**
 * A response to a document request that the server does not have yet.
 *
 * @typedef {object} LocalResponse
 * @property {'authorized' | 'rejected' | 'corrected'} state
 * @property {string} [reason]
 * @property {string} [correctionText]
 * @property {object} [localPhoto]
 * @property {import('../../../components/signature/exportSignature').LocalSignature} [signature]
 */

/**
 * Returns the `payload` and `files` of the queue entry that sends a response.
 *
 * @param {LocalResponse} response
 */
export const createEntryContent = ({localPhoto, signature, ...fields}) => ({
  payload: {
    ...fields,
    signedAt: signature?.signedAt,
    signatureMethod: signature?.method,
  },
  files: {
    ...(localPhoto && {photo: localPhoto}),
    ...(signature && {signature: signature.localFile}),
  },
});

/** @returns {LocalResponse} */
export const getEntryResponse = ({
  payload: {signedAt, signatureMethod, ...fields},
  files,
}) => ({
  ...fields,
  localPhoto: files.photo,
  signature: files.signature && {
    localFile: files.signature,
    signedAt,
    method: signatureMethod,
  },
});
