import ProfileFieldRow from '../../../components/people/ProfileFieldRow';
import {useUpdateProfile} from '../../../hooks/useAccount';
import {PHONE_FIELD_PROPS} from '../../../utils/profileFields';

const PhoneNumberRow = ({user, emptyText}) => {
  const updateProfile = useUpdateProfile();

  return (
    <ProfileFieldRow
      {...PHONE_FIELD_PROPS}
      icon="cellphone"
      sheetTitle="Your phone number"
      help="Optional. Only you and admins see it, so they can call you in an emergency."
      autoComplete="tel"
      savedValue={user.phone ?? ''}
      emptyText={emptyText}
      onSave={updateProfile.mutateAsync}
    />
  );
};

export default PhoneNumberRow;
