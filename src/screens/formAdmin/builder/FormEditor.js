import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import Button from '../../../components/Button';
import FormAudiencePicker from '../../../components/inputs/FormAudiencePicker';
import FormField from '../../../components/inputs/FormField';
import FormSwitchRow from '../../../components/inputs/FormSwitchRow';
import FormTextField from '../../../components/inputs/FormTextField';
import ListSection from '../../../components/lists/ListSection';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import UnsavedChangesGuard from '../../../components/modals/UnsavedChangesGuard';
import LocalDraftNotice from '../../../components/offline/LocalDraftNotice';
import Screen from '../../../components/Screen';
import {useLocalDraftForm} from '../../../hooks/useLocalDraftForm';
import {requireText} from '../../../utils/validation';
import {FIELDS_RULES} from './fieldRules';
import {
  copyFormValues,
  createBlankFormValues,
  hasSameContent,
  getFormValues,
} from './formValues';
import QuestionListField from './QuestionListField';
import ReviewerFields from './ReviewerFields';
import {useFormSaving} from './useFormSaving';

const MAX_TITLE_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 5000;
const TITLE_RULES = requireText('Enter a title');

const getDraftOptions = (savedForm, sourceForm) => {
  if (savedForm) {
    return {
      storageName: `formBuilder/${savedForm.id}`,
      createValues: () => getFormValues(savedForm),
      updatedAt: savedForm.updatedAt,
    };
  }
  return sourceForm
    ? {
        storageName: `formBuilder/copy/${sourceForm.id}`,
        createValues: () => copyFormValues(sourceForm),
      }
    : {storageName: 'formBuilder/new', createValues: createBlankFormValues};
};

/** Edits `savedForm`, a copy of `sourceForm`, or a blank form. `onReset` remounts it. */
const FormEditor = ({savedForm, sourceForm, onReset}) => {
  const navigation = useNavigation();
  const guardRef = useRef(null);
  const draft = useLocalDraftForm({
    ...getDraftOptions(savedForm, sourceForm),
    hasSameContent,
  });
  const {form, baseUpdatedAt, discardLocalDraft} = draft;
  const {control} = form;

  const handleSaved = () => {
    discardLocalDraft();
    // The admin may have left while the request was pending.
    if (guardRef.current && navigation.isFocused()) {
      guardRef.current.allowLeaving();
      navigation.goBack();
    }
  };
  const saving = useFormSaving({form, baseUpdatedAt, onSaved: handleSaved});

  const handleDraftDiscard = () => {
    discardLocalDraft();
    onReset();
  };

  return (
    <Screen
      isScrollable
      title={savedForm ? 'Edit form' : 'New form'}
      subtitle={draft.hasLocalDraft ? 'Kept on this phone' : undefined}
      actions={
        <Button
          variant="text"
          label="Preview"
          disabled={saving.isSaving}
          onPress={() =>
            navigation.navigate('FormPreview', {form: form.getValues()})
          }
        />
      }
      footer={
        <Button
          label="Save form"
          isLoading={saving.isSaving}
          onPress={saving.saveForm}
        />
      }>
      {(draft.isRestored || draft.isOutdated) && !saving.isSaved && (
        <LocalDraftNotice
          subject="form"
          isOutdated={draft.isOutdated}
          onDiscard={handleDraftDiscard}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        rules={TITLE_RULES}
        maxLength={MAX_TITLE_LENGTH}
        isRequired
      />
      <FormTextField
        control={control}
        name="description"
        label="Introduction"
        help="Shown above the questions"
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <FormField
        component={QuestionListField}
        control={control}
        name="fields"
        rules={FIELDS_RULES}
        help={savedForm && 'Forms already sent keep the questions they had.'}
      />
      <FormAudiencePicker control={control} label="Who can see this form" />
      <ReviewerFields control={control} savedForm={savedForm} />
      <ListSection>
        <FormSwitchRow
          control={control}
          name="requiresSignature"
          title="Signature required"
          subtitle="People sign at the end, before they submit"
          icon="draw"
          tone="teal"
        />
        <FormSwitchRow
          control={control}
          name="open"
          title="Open"
          subtitle="Turn off to stop new submissions"
          icon="lock-open-variant-outline"
          tone="success"
        />
      </ListSection>
      <ConfirmDialog
        title="Replace the other changes?"
        message="This form was changed after you started editing. If you save now, those changes are lost."
        confirmLabel="Save anyway"
        cancelLabel="Keep editing"
        isDestructive
        {...saving.conflictDialogProps}
      />
      {/* A new form is restored when the builder next opens, so leaving it loses nothing. */}
      <UnsavedChangesGuard
        ref={guardRef}
        hasUnsavedChanges={Boolean(savedForm) && draft.hasLocalDraft}
        message="The form will stay as it was."
        onDiscard={discardLocalDraft}
      />
    </Screen>
  );
};

export default FormEditor;
