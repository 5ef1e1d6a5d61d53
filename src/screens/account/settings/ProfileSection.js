import ListRow from '../../../components/lists/ListRow';
import ListSection from '../../../components/lists/ListSection';
import ProfileFieldRow from '../../../components/people/ProfileFieldRow';
import {useUpdateProfile} from '../../../hooks/useAccount';
import {NAME_FIELD_PROPS} from '../../../utils/profileFields';
import PhoneNumberRow from './PhoneNumberRow';

const ProfileSection = ({user}) => {
  const updateProfile = useUpdateProfile();
  const groupNames = user.groups.map(group => group.name).join(', ');

  return (
    <ListSection title="Profile">
      <ProfileFieldRow
        {...NAME_FIELD_PROPS}
        icon="account-outline"
        sheetTitle="Your name"
        help="The band office sees it on the forms and messages you send."
        autoComplete="name"
        savedValue={user.displayName}
        onSave={updateProfile.mutateAsync}
      />
      <PhoneNumberRow user={user} />
      <ListRow icon="email-outline" title="Email" subtitle={user.email} />
      <ListRow
        icon="account-group-outline"
        title="Groups"
        subtitle={groupNames || 'None yet. The band office adds you to groups.'}
      />
    </ListSection>
  );
};

export default ProfileSection;
