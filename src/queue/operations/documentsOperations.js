import {storeAnsweredRequest} from '../../api/documentRequestCache';
import {sendDocumentResponse} from '../../api/documentRequests';

/**
 * Its record is the document request. Its payload is a DocumentResponseInput
 * without the paths, and its optional files are `signature` and `photo`.
 */
export const DOCUMENT_RESPONSE_OPERATION = 'respondToDocument';

// These mean that the request accepts no response, however it is edited.
const FINAL_REFUSAL_STATUSES = [404, 409];

const isEditable = ({payload, error}) =>
  payload.state !== 'authorized' &&
  !FINAL_REFUSAL_STATUSES.includes(error.status);

export default [
  {
    type: DOCUMENT_RESPONSE_OPERATION,
    label: 'Document',
    icon: 'file-sign',
    invalidates: ['documentRequests'],
    send: (client, {recordId, payload, filePaths}) =>
      sendDocumentResponse(client, recordId, {
        ...payload,
        correctionPath: filePaths.photo,
        signaturePath: filePaths.signature,
      }),
    onSent: ({result, queryClient}) =>
      storeAnsweredRequest(queryClient, result),
    getEditRoute: entry => {
      const {recordId, title, payload} = entry;
      const params = {requestId: recordId, title, state: payload.state};
      return isEditable(entry)
        ? {name: 'DocumentResponseForm', params}
        : undefined;
    },
  },
];
