import Button from '../../../components/Button';
import {useTheme} from '../../../context/ThemeContext';
import {getPersonName} from '../../../utils/people';
import AccountRow from './AccountRow';
import ApprovalAction from './ApprovalAction';

const PendingAccountRow = ({user}) => {
  const {isLargeText} = useTheme();

  // The button would leave no width for the name. The account's screen has one too.
  if (isLargeText) {
    return <AccountRow user={user} />;
  }

  const renderButton = ({onPress, isPending}) => (
    <Button
      variant="text"
      label="Approve"
      aria-label={`Approve ${getPersonName(user)}`}
      isLoading={isPending}
      onPress={onPress}
    />
  );

  return (
    <AccountRow
      user={user}
      trailing={null}
      action={<ApprovalAction user={user} renderTrigger={renderButton} />}
    />
  );
};

export default PendingAccountRow;
