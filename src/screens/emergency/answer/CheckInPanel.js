import {AccessibilityInfo} from 'react-native';
import {getErrorMessage} from '../../../api/errorMessages';
import Sheet from '../../../components/modals/Sheet';
import {useToast} from '../../../context/ToastContext';
import {useCheckIn} from '../../../hooks/useCheckIn';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useRequireSignIn} from '../../../hooks/useRequireSignIn';
import {useSession} from '../../../hooks/useSession';
import {useSheetForm} from '../../../hooks/useSheetForm';
import {isActiveEmergency} from '../../../utils/feed';
import AnswerFields, {createAnswerValues} from '../AnswerFields';
import {ANSWER_OPTIONS} from './AnswerButtons';
import AnswerQueueStatus from './AnswerQueueStatus';
import AnswerSummary from './AnswerSummary';
import CheckInPrompt from './CheckInPrompt';
import HelpRequestNotice from './HelpRequestNotice';

/** A member's check-in for `item`, which may be a feed summary. */
const CheckInPanel = ({item}) => {
  const {user} = useSession();
  const showToast = useToast();
  const requireSignIn = useRequireSignIn();
  const now = useCurrentTime([item.expiresAt]);
  const {checkIn, isSent, sendAnswer} = useCheckIn(item);
  const noteSheet = useSheetForm({
    defaultValues: {status: 'need_help', note: ''},
    onSave: answer => sendAnswer(answer).then(() => noteSheet.form.reset()),
    saveLabel: 'Send note',
    successMessage: 'Note saved',
  });
  const changeSheet = useSheetForm({
    values: createAnswerValues(checkIn),
    onSave: sendAnswer,
    saveLabel: 'Send answer',
    successMessage: 'Answer saved',
  });

  // A request for help goes out at once, so it never depends on typing a note.
  const sendFirstAnswer = async status => {
    try {
      await sendAnswer({status});
      AccessibilityInfo.announceForAccessibility('Answer saved');
      if (status === 'need_help') {
        noteSheet.openSheet();
      }
    } catch (error) {
      showToast(getErrorMessage(error), {tone: 'danger'});
    }
  };

  const handleAnswer = status =>
    requireSignIn(
      () => sendFirstAnswer(status),
      'Sign in so the band office knows who is answering.',
    );

  return (
    <>
      <AnswerQueueStatus itemId={item.id} />
      {user && checkIn && (
        <AnswerSummary
          checkIn={checkIn}
          isSent={isSent}
          user={user}
          onChange={changeSheet.openSheet}
          onAddNote={noteSheet.openSheet}
        />
      )}
      {!checkIn && isActiveEmergency(item, now) && (
        <CheckInPrompt user={user} onAnswer={handleAnswer} />
      )}
      <Sheet title="What do you need?" {...noteSheet.sheetProps}>
        <HelpRequestNotice isSent={isSent && checkIn?.status === 'need_help'} />
        <AnswerFields
          form={noteSheet.form}
          noteHelp="Say where you are and who is with you."
        />
      </Sheet>
      <Sheet title="Change your answer" {...changeSheet.sheetProps}>
        <AnswerFields
          form={changeSheet.form}
          checkIn={checkIn}
          statusLabel="How are you now?"
          statusOptions={ANSWER_OPTIONS}
          noteHelp="Only you and admins see it."
        />
      </Sheet>
    </>
  );
};

export default CheckInPanel;
