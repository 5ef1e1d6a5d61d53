import IconButton from '../../../components/IconButton';
import ListSection from '../../../components/lists/ListSection';
import ProfileFieldRow from '../../../components/people/ProfileFieldRow';
import {useUpdateUser} from '../../../hooks/useAdminUsers';
import {usePhoneCall} from '../../../hooks/usePhoneCall';
import {getPersonName} from '../../../utils/people';
import {
  NAME_FIELD_PROPS,
  PHONE_FIELD_PROPS,
} from '../../../utils/profileFields';
import UserGroupsRow from './UserGroupsRow';

const UserProfileSection = ({user}) => {
  const {mutateAsync: saveChanges} = useUpdateUser(user.id);
  const callNumber = usePhoneCall();

  return (
    <ListSection title="Profile">
      <UserGroupsRow user={user} onSave={saveChanges} />
      <ProfileFieldRow
        {...NAME_FIELD_PROPS}
        icon="account-outline"
        sheetTitle="Change name"
        autoComplete="off"
        savedValue={user.displayName}
        onSave={saveChanges}
      />
      <ProfileFieldRow
        {...PHONE_FIELD_PROPS}
        icon="cellphone"
        sheetTitle="Change phone number"
        help="Only they and admins can see it."
        autoComplete="off"
        savedValue={user.phone ?? ''}
        onSave={saveChanges}
        action={
          user.phone && (
            <IconButton
              icon="phone"
              tone="info"
              label={`Call ${getPersonName(user)}`}
              onPress={() => callNumber(user.phone)}
            />
          )
        }
      />
    </ListSection>
  );
};

export default UserProfileSection;
