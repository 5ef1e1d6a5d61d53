import IconButton from '../../../components/IconButton';
import PersonRow from '../../../components/people/PersonRow';
import {usePhoneCall} from '../../../hooks/usePhoneCall';
import {formatTimeOrDate} from '../../../utils/dates';
import {getPersonName} from '../../../utils/people';
import {joinDetails} from '../../../utils/text';
import {CHECK_IN_STATUSES} from '../checkInStatuses';

const RespondentRow = ({respondent, hasStatusLabel, onPress}) => {
  const callNumber = usePhoneCall();
  const {checkIn, phone} = respondent;
  const {label, tone} = CHECK_IN_STATUSES[checkIn?.status ?? 'no_answer'];
  const details = joinDetails(
    hasStatusLabel && label,
    checkIn?.isRecordedByAdmin && 'Recorded by staff',
    checkIn ? formatTimeOrDate(checkIn.answeredAt) : phone,
    !phone && checkIn?.status !== 'safe' && 'No phone',
  );

  return (
    <PersonRow
      person={respondent}
      tone={tone}
      subtitle={checkIn?.note ? `${checkIn.note}\n${details}` : details}
      accessibilityHint="Records an answer for this person"
      hasChevron={false}
      action={
        phone && (
          <IconButton
            icon="phone"
            tone="info"
            label={`Call ${getPersonName(respondent)}`}
            onPress={() => callNumber(phone)}
          />
        )
      }
      onPress={onPress}
    />
  );
};

export default RespondentRow;
