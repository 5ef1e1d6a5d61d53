import IconButton from '../../../components/IconButton';
import ConfirmedAction from '../../../components/modals/ConfirmedAction';
import {useRemoveGroupMember} from '../../../hooks/useGroups';
import {getPersonName} from '../../../utils/people';
import AccountRow from '../users/AccountRow';

const GroupMemberRow = ({group, user}) => {
  const removeMember = useRemoveGroupMember();
  const name = getPersonName(user);

  return (
    <AccountRow
      user={user}
      action={
        <ConfirmedAction
          isDestructive
          title={`Remove ${name} from “${group.name}”?`}
          message="They’ll no longer see this group’s posts and forms."
          confirmLabel="Remove"
          successMessage={`Removed from ${group.name}`}
          onConfirm={() =>
            removeMember.mutateAsync({groupId: group.id, userId: user.id})
          }
          renderTrigger={({onPress, isPending}) => (
            <IconButton
              icon="account-minus-outline"
              color="textSecondary"
              label={`Remove ${name}`}
              disabled={isPending}
              onPress={onPress}
            />
          )}
        />
      }
    />
  );
};

export default GroupMemberRow;
