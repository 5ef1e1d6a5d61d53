import {useRef} from 'react';
import Button from '../../components/Button';
import UnsavedChangesGuard from '../../components/modals/UnsavedChangesGuard';
import Screen from '../../components/Screen';
import QueryFallback from '../../components/states/QueryFallback';
import Skeleton from '../../components/states/Skeleton';
import {useToast} from '../../context/ToastContext';
import {useCommunity} from '../../hooks/useCommunity';
import CommunityFields from './CommunityFields';
import {useCommunityForm} from './useCommunityForm';

const TITLE = 'Community settings';

const SettingsForm = ({community, onDone}) => {
  const {name, timeZone, officePhone = '', membershipPolicy} = community;
  const showToast = useToast();
  const guardRef = useRef(null);

  const handleSaved = () => {
    showToast('Settings saved');
    // The admin may have left while the request was pending.
    if (guardRef.current) {
      guardRef.current.allowLeaving();
      onDone();
    }
  };
  const {form, handleSave} = useCommunityForm({
    defaultValues: {name, timeZone, officePhone, membershipPolicy},
    onSaved: handleSaved,
  });

  return (
    <Screen
      isScrollable
      title={TITLE}
      footer={<Button label="Save changes" onPress={handleSave} />}>
      <CommunityFields control={form.control} />
      <UnsavedChangesGuard
        ref={guardRef}
        hasUnsavedChanges={form.formState.isDirty}
      />
    </Screen>
  );
};

const CommunitySettingsScreen = ({navigation}) => {
  const communityQuery = useCommunity();

  if (!communityQuery.data) {
    return (
      <Screen title={TITLE} isScrollable>
        <QueryFallback
          query={communityQuery}
          subject="page"
          skeleton={<Skeleton variant="rows" />}
        />
      </Screen>
    );
  }
  return (
    <SettingsForm community={communityQuery.data} onDone={navigation.goBack} />
  );
};

export default CommunitySettingsScreen;
