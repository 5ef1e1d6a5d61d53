import Button from '../../../components/Button';
import FormField from '../../../components/inputs/FormField';
import FormSwitchRow from '../../../components/inputs/FormSwitchRow';
import ListSection from '../../../components/lists/ListSection';
import Notice from '../../../components/Notice';
import PeoplePicker from '../../../components/people/PeoplePicker';
import Screen from '../../../components/Screen';
import {useSession} from '../../../hooks/useSession';
import ThreadFields from '../thread/ThreadFields';
import {useNewThreadForm} from './useNewThreadForm';

const ONLY_ADMIN_STATE = {
  icon: 'shield-account-outline',
  tone: 'purple',
  title: 'You’re the only admin',
  message: 'In Users & groups, open a person and tap Make an admin.',
};

const NewAdminThreadScreen = ({navigation}) => {
  const {user} = useSession();
  const {form, hasLocalDraft, sendThread, isSending, errorMessage} =
    useNewThreadForm({
      onCreated: ({id}) => navigation.replace('AdminThread', {threadId: id}),
    });

  return (
    <Screen
      title="New conversation"
      subtitle={hasLocalDraft ? 'Saved on this phone' : 'Admin messages'}
      isScrollable
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            label="Send message"
            isLoading={isSending}
            onPress={sendThread}
          />
        </>
      }>
      <FormField
        component={PeoplePicker}
        control={form.control}
        name="admins"
        label="Admins"
        help="Only you and the admins you choose can read it."
        role="admin"
        excludedUserId={user.id}
        emptyState={ONLY_ADMIN_STATE}
        rules={{required: 'Choose at least one admin'}}
      />
      <ThreadFields form={form} />
      <ListSection>
        <FormSwitchRow
          control={form.control}
          name="isApprovalRequest"
          icon="check-decagram-outline"
          tone="purple"
          title="Ask for approval"
          subtitle="The first admin to answer decides"
        />
      </ListSection>
    </Screen>
  );
};

export default NewAdminThreadScreen;
