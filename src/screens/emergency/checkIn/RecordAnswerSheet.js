import AppText from '../../../components/AppText';
import {useToast} from '../../../context/ToastContext';
import {useRecordCheckIn} from '../../../hooks/useEmergencies';
import {getPersonName} from '../../../utils/people';
import {joinDetails} from '../../../utils/text';
import AnswerSheet from '../AnswerSheet';
import {CHECK_IN_STATUSES} from '../checkInStatuses';

const STATUS_OPTIONS = ['safe', 'need_help'].map(value => ({
  value,
  label: CHECK_IN_STATUSES[value].label,
}));

const RecordAnswerSheet = ({itemId, respondent, isVisible, onClose}) => {
  const showToast = useToast();
  const recordCheckIn = useRecordCheckIn();

  const handleSubmit = async answer => {
    await recordCheckIn.mutateAsync({itemId, userId: respondent.id, ...answer});
    showToast('Answer recorded');
  };

  return (
    <AnswerSheet
      isVisible={isVisible}
      title={getPersonName(respondent)}
      checkIn={respondent.checkIn}
      statusLabel="What did they tell you?"
      statusOptions={STATUS_OPTIONS}
      noteHelp="Optional. Admins and this person see it."
      submitLabel="Record answer"
      onSubmit={handleSubmit}
      onClose={onClose}>
      <AppText variant="secondary" selectable>
        {joinDetails(respondent.phone, respondent.email)}
      </AppText>
    </AnswerSheet>
  );
};

export default RecordAnswerSheet;
