import uuid from 'react-native-uuid';
import {useToast} from '../../../context/ToastContext';
import {useLocalDraftForm} from '../../../hooks/useLocalDraftForm';
import {NEW_TICKET_OPERATION} from '../../../queue/operations/supportOperations';
import {useEnqueue} from '../thread/useEnqueue';
import {useScreenshot} from './useScreenshot';
import {useUnsentContent} from './useUnsentContent';

const FIELD_NAMES = ['subject', 'text', 'imagePath'];

const hasSameContent = (values, otherValues) =>
  FIELD_NAMES.every(name => values[name] === otherValues[name]);

/** With `sourceId`, the ticket starts from that record's unsent content and replaces it. */
export const useNewTicketForm = ({sourceId, initialSubject = '', onQueued}) => {
  const enqueue = useEnqueue();
  const showToast = useToast();
  const {content, discardContent} = useUnsentContent(sourceId);
  const {form, hasLocalDraft, discardLocalDraft} = useLocalDraftForm({
    storageName: `ticketDraft/${sourceId ?? 'new'}`,
    createValues: () => ({subject: initialSubject, text: '', ...content}),
    hasSameContent,
  });
  const screenshot = useScreenshot({
    initialPath: form.getValues('imagePath'),
    onChange: imagePath => form.setValue('imagePath', imagePath),
  });

  const enqueueTicket = async ({subject, text, imagePath}) => {
    const queued = await enqueue({
      type: NEW_TICKET_OPERATION,
      recordId: uuid.v4(),
      title: subject,
      payload: {text, imagePath},
      files: screenshot.queueFiles,
    });
    if (!queued) {
      return;
    }
    discardLocalDraft();
    await discardContent();
    onQueued();
    if ((await queued.firstAttempt).status === 'sent') {
      showToast('Ticket sent. We’ll tell you when there’s an answer.');
    }
  };

  return {
    form,
    screenshot,
    hasLocalDraft,
    sendTicket: form.handleSubmit(enqueueTicket),
  };
};
