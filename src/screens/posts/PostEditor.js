import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useWatch} from 'react-hook-form';
import Button from '../../components/Button';
import FormAudiencePicker from '../../components/inputs/FormAudiencePicker';
import UnsavedChangesGuard from '../../components/modals/UnsavedChangesGuard';
import LocalDraftNotice from '../../components/offline/LocalDraftNotice';
import Screen from '../../components/Screen';
import LinkedFormField from '../formAdmin/LinkedFormField';
import AlertConfirmation from './AlertConfirmation';
import ContentFields from './ContentFields';
import DeliveryFields from './DeliveryFields';
import EventFields from './EventFields';
import JobFields from './JobFields';
import {createPreviewItem} from './postValues';
import SaveButtons from './SaveButtons';
import {usePostForm} from './usePostForm';
import {usePostSubmission} from './usePostSubmission';
import {usePostUploads} from './usePostUploads';

// The post list shows one status at a time, so it switches to that of the saved post.
const closeEditor = (navigation, {status}) => {
  if (navigation.getState().routes.at(-2)?.name === 'PostList') {
    navigation.popTo('PostList', {status});
  } else {
    navigation.goBack();
  }
};

/** Edits `item`, or a new post without it. `onReset` remounts the editor. */
const PostEditor = ({item, isEmergency, onReset}) => {
  const navigation = useNavigation();
  const guardRef = useRef(null);
  const {
    form,
    hasLocalDraft,
    isRestored,
    isOutdated,
    baseUpdatedAt,
    discardLocalDraft,
  } = usePostForm({item, isEmergency});
  const {control} = form;
  const [category, isAlert] = useWatch({
    control,
    name: ['category', 'isEmergency'],
  });
  const {images, attachments, hasUnfinishedUploads, blockingMessage} =
    usePostUploads(form);

  const handleSaved = savedItem => {
    discardLocalDraft();
    // The admin may have left while the request was pending.
    if (guardRef.current && navigation.isFocused()) {
      guardRef.current.allowLeaving();
      closeEditor(navigation, savedItem);
    }
  };
  const submission = usePostSubmission({
    form,
    item,
    baseUpdatedAt,
    blockingMessage,
    onSaved: handleSaved,
  });

  const handleDraftReset = () => {
    discardLocalDraft();
    onReset();
  };

  const handlePreview = () =>
    navigation.navigate('PostPreview', {
      item: createPreviewItem(form.getValues()),
    });

  return (
    <Screen
      isScrollable
      title={`${item ? 'Edit' : 'New'} ${isAlert ? 'alert' : 'post'}`}
      subtitle={hasLocalDraft ? 'Saved on this phone' : undefined}
      actions={
        <Button
          variant="text"
          label="Preview"
          disabled={Boolean(submission.savingStatus)}
          onPress={handlePreview}
        />
      }
      footer={
        <SaveButtons
          form={form}
          item={item}
          isAlert={isAlert}
          submission={submission}
        />
      }>
      {(isRestored || isOutdated) && !submission.isSaved && (
        <LocalDraftNotice
          subject="post"
          isOutdated={isOutdated}
          onDiscard={handleDraftReset}
        />
      )}
      <ContentFields
        control={control}
        images={images}
        attachments={attachments}
      />
      {category === 'event' && <EventFields control={control} />}
      {category === 'job' && <JobFields control={control} />}
      <LinkedFormField control={control} />
      <FormAudiencePicker control={control} />
      <DeliveryFields form={form} item={item} />
      <AlertConfirmation
        control={control}
        item={item}
        {...submission.confirmationProps}
      />
      {item ? (
        <UnsavedChangesGuard
          ref={guardRef}
          hasUnsavedChanges={hasLocalDraft || hasUnfinishedUploads}
          message="The post will stay as it was."
          onDiscard={discardLocalDraft}
        />
      ) : (
        <UnsavedChangesGuard
          ref={guardRef}
          hasUnsavedChanges={hasUnfinishedUploads}
          message="Files that haven’t uploaded will be left out. What you wrote stays on this phone."
        />
      )}
    </Screen>
  );
};

export default PostEditor;
