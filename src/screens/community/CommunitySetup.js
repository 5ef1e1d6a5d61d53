import Button from '../../components/Button';
import UnsavedChangesGuard from '../../components/modals/UnsavedChangesGuard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import {useToast} from '../../context/ToastContext';
import CommunityFields from './CommunityFields';
import {getDeviceTimeZone} from './timeZones';
import {useCommunityForm} from './useCommunityForm';

/** The screen that replaces Admin home and Compose until the community is set up. */
const CommunitySetup = () => {
  const showToast = useToast();
  const {form, handleSave} = useCommunityForm({
    defaultValues: {
      name: '',
      timeZone: getDeviceTimeZone(),
      officePhone: '',
      membershipPolicy: 'approval',
    },
    onSaved: () => showToast('Your community is set up'),
  });

  return (
    <Screen
      isScrollable
      title="Set up your community"
      footer={<Button label="Finish set-up" onPress={handleSave} />}>
      <Notice
        icon="hand-wave"
        title="Welcome to Riverpost"
        message="A few details before your first post. You can change them later."
      />
      <CommunityFields control={form.control} />
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty} />
    </Screen>
  );
};

export default CommunitySetup;
