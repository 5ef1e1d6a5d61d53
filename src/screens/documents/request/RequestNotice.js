import {StyleSheet, Text} from 'react-native';
import Notice from '../../../components/Notice';
import {useCommunityDate} from '../../../hooks/useCommunityDate';
import {formatShortDate} from '../../../utils/dates';
import {getRequestBadge, isPastDue} from '../requestStatus';

const renderDate = date => (
  <Text style={styles.date}>
    {formatShortDate(date).replace(' ', '\u00A0')}
  </Text>
);

const renderMessage = ({state, isOpen, dueAt, respondedAt}, today) => {
  if (state !== 'pending') {
    return `You ${state} this document on ${formatShortDate(respondedAt)}`;
  }
  if (!isOpen) {
    return 'The band office replaced this with a corrected version';
  }
  if (isPastDue(dueAt, today)) {
    return (
      <>Overdue: this was due {renderDate(dueAt)}. You can still answer.</>
    );
  }
  if (dueAt === today) {
    return 'Please answer today';
  }
  return dueAt ? (
    <>Please answer by {renderDate(dueAt)}</>
  ) : (
    'Please read this, then give your answer'
  );
};

/** Says what the member must do about `request`, or what they answered. */
const RequestNotice = ({request}) => {
  const today = useCommunityDate();
  const {icon, tone} = getRequestBadge(request, today);

  return (
    <Notice
      icon={icon}
      // The danger tone would announce the member's own rejection as an error.
      tone={request.state === 'rejected' ? 'neutral' : tone}
      title={request.isCorrectedVersion ? 'Corrected version' : undefined}
      message={renderMessage(request, today)}
    />
  );
};

const styles = StyleSheet.create({
  date: {fontWeight: '700'},
});

export default RequestNotice;
