import FormField from '../../components/inputs/FormField';
import FormOptionGroup from '../../components/inputs/FormOptionGroup';
import FormTextField from '../../components/inputs/FormTextField';
import {PHONE_FIELD_PROPS} from '../../utils/profileFields';
import {requireText} from '../../utils/validation';
import TimeZoneField from './TimeZoneField';

const MAX_NAME_LENGTH = 100;

const MEMBERSHIP_POLICIES = [
  {
    value: 'approval',
    label: 'Only people we approve',
    description:
      'An account sees public posts only, until an admin approves it or adds it to a group. This includes people who have already signed in.',
  },
  {
    value: 'open',
    label: 'Anyone who signs in',
    description:
      'Anyone with an email address sees the posts and forms for all members.',
  },
];

const CommunityFields = ({control}) => (
  <>
    <FormTextField
      control={control}
      name="name"
      label="Community name"
      help="Shown at the top of the app."
      rules={requireText('Enter your community’s name')}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
    />
    <FormField component={TimeZoneField} control={control} name="timeZone" />
    <FormTextField
      {...PHONE_FIELD_PROPS}
      control={control}
      name="officePhone"
      label="Office phone (optional)"
      help="Shown to people who need help or can’t sign in."
    />
    <FormOptionGroup
      control={control}
      name="membershipPolicy"
      label="Who is a member"
      options={MEMBERSHIP_POLICIES}
    />
  </>
);

export default CommunityFields;
