import {storeSentSubmission} from '../../api/submissionCache';
import {submitForm} from '../../api/submissions';
import {createSubmitInput} from '../../forms/submitEntry';
import {draftRemoved} from '../../store/draftsSlice';

/** Its record is the submission, and its payload is `{draft, deviceId}`. */
export const SUBMIT_FORM_OPERATION = 'submitForm';

export default [
  {
    type: SUBMIT_FORM_OPERATION,
    label: 'Form',
    icon: 'clipboard-text-outline',
    invalidates: ['submissions', 'forms'],
    send: (client, entry) =>
      submitForm(client, entry.recordId, createSubmitInput(entry)),
    onSent: ({entry, result, queryClient, dispatch}) => {
      storeSentSubmission(queryClient, result);
      dispatch(draftRemoved(entry.payload.draft.id));
    },
    getEditRoute: ({recordId, payload}) => ({
      name: 'FormFill',
      params: {formId: payload.draft.formId, submissionId: recordId},
    }),
  },
];
