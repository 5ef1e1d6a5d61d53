import Notice from '../../../components/Notice';
import {useStoredDraft} from '../thread/useMessageDraft';

/** Shows the draft reply of a ticket that was closed before the reply was sent. */
const UnsentDraftNotice = ({ticketId}) => {
  const [draft] = useStoredDraft(ticketId);
  const text = draft.text.trim();

  if (text === '') {
    return null;
  }
  return (
    <Notice tone="warning" title="Your reply wasn’t sent" message={text} />
  );
};

export default UnsentDraftNotice;
