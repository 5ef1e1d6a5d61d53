import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {getErrorMessage} from '../../../api/errorMessages';
import QueueStatus from '../../../components/QueueStatus';
import {useToast} from '../../../context/ToastContext';
import {useCheckIn} from '../../../hooks/useCheckIn';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useRequireSignIn} from '../../../hooks/useRequireSignIn';
import {useSession} from '../../../hooks/useSession';
import {CHECK_IN_OPERATION} from '../../../queue/operations/emergencyOperations';
import {isActiveEmergency} from '../../../utils/feed';
import AnswerSheet from '../AnswerSheet';
import {ANSWER_OPTIONS} from './AnswerButtons';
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
  const [visibleSheet, setVisibleSheet] = useState(null);

  // A request for help goes out at once, so it never depends on typing a note.
  const sendFirstAnswer = async status => {
    try {
      await sendAnswer({status});
      AccessibilityInfo.announceForAccessibility('Answer saved');
      setVisibleSheet(status === 'need_help' ? 'note' : null);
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
      {user && checkIn && (
        <AnswerSummary
          checkIn={checkIn}
          isSent={isSent}
          user={user}
          onChange={() => setVisibleSheet('change')}
        />
      )}
      {!checkIn && isActiveEmergency(item, now) && (
        <CheckInPrompt user={user} onAnswer={handleAnswer} />
      )}
      <QueueStatus type={CHECK_IN_OPERATION} recordId={item.id} />
      <AnswerSheet
        isVisible={visibleSheet === 'note'}
        title="What do you need?"
        noteHelp="Optional. Say where you are and who is with you."
        submitLabel="Send note"
        onSubmit={({note}) => sendAnswer({status: 'need_help', note})}
        onClose={() => setVisibleSheet(null)}>
        <HelpRequestNotice isSent={isSent && checkIn?.status === 'need_help'} />
      </AnswerSheet>
      <AnswerSheet
        isVisible={visibleSheet === 'change'}
        title="Change your answer"
        checkIn={checkIn}
        statusLabel="How are you now?"
        statusOptions={ANSWER_OPTIONS}
        noteHelp="Optional. Only you and admins see it."
        submitLabel="Send answer"
        onSubmit={sendAnswer}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
};

export default CheckInPanel;
