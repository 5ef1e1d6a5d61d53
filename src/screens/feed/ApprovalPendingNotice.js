import Notice from '../../components/Notice';
import {useSession} from '../../hooks/useSession';

const ApprovalPendingNotice = () => {
  const {user} = useSession();

  if (!user?.isApprovalPending) {
    return null;
  }
  return (
    <Notice
      icon="account-clock-outline"
      title="Waiting for approval"
      message="You’ll see public posts until the band office approves your account."
    />
  );
};

export default ApprovalPendingNotice;
