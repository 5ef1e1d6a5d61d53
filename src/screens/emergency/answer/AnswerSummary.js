import {useState} from 'react';
import AppText from '../../../components/AppText';
import CallOfficeRow from '../../../components/lists/CallOfficeRow';
import ListRow from '../../../components/lists/ListRow';
import ListSection from '../../../components/lists/ListSection';
import {formatDayAndTime} from '../../../utils/dates';
import PhoneNumberRow from '../../account/settings/PhoneNumberRow';
import {CHECK_IN_STATUSES} from '../checkInStatuses';

const TITLES = {safe: 'You said you’re safe', need_help: 'You asked for help'};

const formatDelivery = ({isRecordedByAdmin, answeredAt}, isSent) => {
  if (!isSent) {
    return 'The band office doesn’t have this yet';
  }
  const verb = isRecordedByAdmin ? 'Recorded by staff' : 'Sent';
  return `${verb} ${formatDayAndTime(answeredAt)}`;
};

/** The user's own answer, and what they can do next. */
const AnswerSummary = ({checkIn, isSent, user, onChange, onAddNote}) => {
  // The row stays once a number is saved, because it owns the open sheet.
  const [hasPhoneRow] = useState(!user.phone);
  const {icon, tone} = CHECK_IN_STATUSES[checkIn.status];
  const needsHelp = checkIn.status === 'need_help';
  const delivery = formatDelivery(checkIn, isSent);

  return (
    <ListSection>
      <ListRow
        icon={icon}
        tone={tone}
        title={TITLES[checkIn.status]}
        subtitle={checkIn.note ? `“${checkIn.note}”\n${delivery}` : delivery}
        trailing={
          <AppText variant="control" color="link">
            Change
          </AppText>
        }
        hasChevron={false}
        onPress={onChange}
      />
      {needsHelp && !checkIn.note && (
        <ListRow
          icon="message-text-outline"
          tone="teal"
          title="Add a note"
          subtitle="Say where you are and what you need"
          onPress={onAddNote}
        />
      )}
      {needsHelp && <CallOfficeRow />}
      {hasPhoneRow && (
        <PhoneNumberRow
          user={user}
          emptyText="Add yours so the band office can call you"
        />
      )}
    </ListSection>
  );
};

export default AnswerSummary;
