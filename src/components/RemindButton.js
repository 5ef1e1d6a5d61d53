import {formatDayAndTime} from '../utils/dates';
import {formatPeopleCount} from '../utils/people';
import Button from './Button';
import ConfirmedAction from './modals/ConfirmedAction';
import Notice from './Notice';

/** After a confirmation it calls onSend, which resolves to the number of people reminded. */
const RemindButton = ({
  recipientCount,
  remindedAt,
  message,
  isLoading,
  onSend,
}) => {
  const label = `Remind ${formatPeopleCount(recipientCount)}`;

  return (
    <ConfirmedAction
      title={`${label}?`}
      message={message}
      confirmLabel="Send reminder"
      onConfirm={onSend}
      getSuccessMessage={count =>
        `Reminder sent to ${formatPeopleCount(count)}`
      }
      renderTrigger={({onPress}) => (
        <Button
          icon="bell-ring"
          label={label}
          isLoading={isLoading}
          onPress={onPress}
        />
      )}>
      {remindedAt && (
        <Notice
          message={`The last reminder went out ${formatDayAndTime(remindedAt)}`}
        />
      )}
    </ConfirmedAction>
  );
};

export default RemindButton;
