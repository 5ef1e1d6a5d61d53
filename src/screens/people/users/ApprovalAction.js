import ConfirmedAction from '../../../components/modals/ConfirmedAction';
import {useUpdateUser} from '../../../hooks/useAdminUsers';
import {getPersonName} from '../../../utils/people';

const ApprovalAction = ({user, renderTrigger}) => {
  const updateUser = useUpdateUser(user.id);
  const name = getPersonName(user);

  return (
    <ConfirmedAction
      title={`Approve ${name}?`}
      message={`They’ll see posts and forms for members. Anyone can type any name, so check that ${user.email} is theirs.`}
      confirmLabel="Approve"
      successMessage={`${name} is approved`}
      onConfirm={() => updateUser.mutateAsync({isApproved: true})}
      renderTrigger={renderTrigger}
    />
  );
};

export default ApprovalAction;
