import {useMemo, useRef} from 'react';
import Button from '../../../components/Button';
import FormDateField from '../../../components/inputs/FormDateField';
import FormField from '../../../components/inputs/FormField';
import FormTextField from '../../../components/inputs/FormTextField';
import ConfirmDialog from '../../../components/modals/ConfirmDialog';
import UnsavedChangesGuard from '../../../components/modals/UnsavedChangesGuard';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import {useCommunityDate} from '../../../hooks/useCommunityDate';
import {useGroups} from '../../../hooks/useGroups';
import {parseDate} from '../../../utils/dates';
import {requireText} from '../../../utils/validation';
import {isPastDue} from '../requestStatus';
import DocumentFileField from './DocumentFileField';
import RecipientsField from './RecipientsField';
import {formatRecipients, hasRecipients} from './sendValues';
import {useSendForm} from './useSendForm';

const MAX_TITLE_LENGTH = 120;

const validateRecipients = recipients =>
  hasRecipients(recipients) || 'Choose at least one group or person';

const SendDocumentScreen = ({navigation, route: {params}}) => {
  const today = useCommunityDate();
  const minimumDate = useMemo(() => parseDate(today), [today]);
  const {data: groups} = useGroups();
  const guardRef = useRef(null);
  const isCorrectedVersion = Boolean(params?.previousDocumentId);

  const handleSent = ({id}) => {
    guardRef.current.allowLeaving();
    navigation.replace('DocumentTracking', {documentId: id});
  };
  const sending = useSendForm({params, onSent: handleSent});
  const {control, getValues} = sending.form;

  const validateDueDate = dueAt =>
    !isPastDue(dueAt, today) || 'Choose today or a later date';

  return (
    <Screen
      isScrollable
      title={isCorrectedVersion ? 'Send corrected version' : 'Send document'}
      footer={
        <>
          {sending.errorMessage && (
            <Notice tone="danger" message={sending.errorMessage} />
          )}
          <Button
            icon="send"
            label="Send"
            isLoading={sending.isSending}
            onPress={sending.submitForm}
          />
        </>
      }>
      <DocumentFileField control={control} uploadList={sending.uploadList} />
      <FormTextField
        isRequired
        control={control}
        name="title"
        label="Title"
        maxLength={MAX_TITLE_LENGTH}
        rules={requireText('Enter a title')}
      />
      <FormField
        component={RecipientsField}
        control={control}
        name="recipients"
        rules={{validate: validateRecipients}}
        isCorrectedVersion={isCorrectedVersion}
      />
      <FormDateField
        isClearable
        control={control}
        name="dueAt"
        label="Due date"
        help="People can still answer afterwards."
        minimumDate={minimumDate}
        rules={{validate: validateDueDate}}
      />
      <ConfirmDialog
        {...sending.confirmationProps}
        title="Send this document?"
        message={`It goes to ${formatRecipients(getValues('recipients'), groups)}. You can’t take it back.`}
        confirmLabel="Send now"
      />
      <UnsavedChangesGuard
        ref={guardRef}
        hasUnsavedChanges={sending.hasUnsavedChanges}
        message="This document hasn’t been sent."
      />
    </Screen>
  );
};

export default SendDocumentScreen;
