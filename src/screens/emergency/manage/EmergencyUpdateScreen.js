import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {getErrorMessage} from '../../../api/errorMessages';
import Button from '../../../components/Button';
import FormSwitchRow from '../../../components/inputs/FormSwitchRow';
import FormTextField from '../../../components/inputs/FormTextField';
import ListSection from '../../../components/lists/ListSection';
import UnsavedChangesGuard from '../../../components/modals/UnsavedChangesGuard';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import {useToast} from '../../../context/ToastContext';
import {useRecipientCount} from '../../../hooks/useAdminItems';
import {usePostEmergencyUpdate} from '../../../hooks/useEmergencies';
import {applyFieldErrors} from '../../../utils/fieldErrors';
import {formatPeopleCount} from '../../../utils/people';
import {requireText} from '../../../utils/validation';
import {UPDATE_KINDS} from '../updateKinds';
import ExtensionFields from './ExtensionFields';

const MAX_TEXT_LENGTH = 2000;
const UPDATE_TEXT_RULES = requireText('Say what has changed');

/** Posts an update, an extension or the all-clear, as `route.params.kind` says. */
const EmergencyUpdateScreen = ({navigation, route}) => {
  const {emergency, kind} = route.params;
  const labels = UPDATE_KINDS[kind];
  const showToast = useToast();
  const guardRef = useRef(null);
  const postUpdate = usePostEmergencyUpdate();
  const {data: recipientCount} = useRecipientCount(emergency);
  const form = useForm({defaultValues: {text: '', notify: true}});
  const {errors, dirtyFields} = form.formState;
  const recipients =
    recipientCount === undefined
      ? 'everyone who can see the alert'
      : formatPeopleCount(recipientCount);

  const handleSuccess = () => {
    showToast(labels.successMessage);
    guardRef.current.allowLeaving();
    navigation.goBack();
  };

  const handleError = error => {
    if (!applyFieldErrors(error, form)) {
      form.setError('root', {message: getErrorMessage(error)});
    }
  };

  const handleValid = values =>
    postUpdate.mutate(
      {...values, itemId: emergency.id, kind},
      {onSuccess: handleSuccess, onError: handleError},
    );

  return (
    <Screen
      isScrollable
      title={labels.actionLabel}
      subtitle={emergency.title}
      footer={
        <>
          {errors.root && (
            <Notice tone="danger" message={errors.root.message} />
          )}
          <Button
            label={labels.submitLabel}
            isLoading={postUpdate.isPending}
            onPress={() => form.handleSubmit(handleValid)()}
          />
        </>
      }>
      {kind === 'all_clear' && (
        <Notice
          tone="warning"
          title="Only when the emergency is over"
          message="The alert leaves the top of the feed and shows “All clear”. It takes no more updates."
        />
      )}
      {kind === 'extension' && (
        <ExtensionFields
          control={form.control}
          currentExpiresAt={emergency.expiresAt}
        />
      )}
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={labels.textLabel}
        help={labels.textHelp}
        rules={kind === 'update' ? UPDATE_TEXT_RULES : undefined}
        maxLength={MAX_TEXT_LENGTH}
      />
      <ListSection>
        <FormSwitchRow
          control={form.control}
          name="notify"
          icon="bell-ring"
          title="Notify again"
          subtitle={`Notifies and emails ${recipients}`}
        />
      </ListSection>
      <UnsavedChangesGuard
        ref={guardRef}
        hasUnsavedChanges={Boolean(dirtyFields.text)}
        message="Your message hasn’t been posted."
      />
    </Screen>
  );
};

export default EmergencyUpdateScreen;
