import ConfirmedRow from '../../../components/lists/ConfirmedRow';
import ListSection from '../../../components/lists/ListSection';
import {
  useRevokeUserSessions,
  useUpdateUser,
} from '../../../hooks/useAdminUsers';
import {useSession} from '../../../hooks/useSession';
import {
  getRoleAction,
  getSignOutAction,
  getSuspensionAction,
} from './accessActions';

const UserAccessSection = ({user}) => {
  const isOwnAccount = useSession().user.id === user.id;
  const updateUser = useUpdateUser(user.id);
  const revokeSessions = useRevokeUserSessions();

  // The key closes an open dialog that another admin's change would turn into
  // the opposite action.
  const renderUpdateRow = ({changes, ...action}) => (
    <ConfirmedRow
      key={action.confirmLabel}
      {...action}
      onConfirm={() => updateUser.mutateAsync(changes)}
    />
  );

  return (
    <ListSection title="Access">
      {renderUpdateRow(getRoleAction(user, isOwnAccount))}
      {!user.suspendedAt && (
        <ConfirmedRow
          {...getSignOutAction(user, isOwnAccount)}
          onConfirm={() => revokeSessions.mutateAsync(user.id)}
        />
      )}
      {!isOwnAccount && renderUpdateRow(getSuspensionAction(user))}
    </ListSection>
  );
};

export default UserAccessSection;
