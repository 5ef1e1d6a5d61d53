import {useRef, useState} from 'react';
import Button from '../../../components/Button';
import FormTextField from '../../../components/inputs/FormTextField';
import UnsavedChangesGuard from '../../../components/modals/UnsavedChangesGuard';
import Screen from '../../../components/Screen';
import {countCodePoints} from '../../../utils/text';
import {requireText} from '../../../utils/validation';
import PhotoField from './PhotoField';
import SignatureStep from './SignatureStep';
import {useResponseDraft} from './useResponseDraft';

const MIN_REASON_LENGTH = 5;
const MAX_TEXT_LENGTH = 2000;

const FORMS_BY_STATE = {
  rejected: {
    title: 'Reject document',
    buttonProps: {label: 'Reject', variant: 'destructive'},
    textFieldProps: {
      name: 'reason',
      label: 'Reason',
      help: 'Tell the band office why you don’t agree. You can sign in the next step.',
      rules: {
        validate: reason =>
          countCodePoints(reason.trim()) >= MIN_REASON_LENGTH ||
          `Give a reason of ${MIN_REASON_LENGTH} or more characters`,
      },
    },
  },
  corrected: {
    title: 'Correct document',
    buttonProps: {label: 'Submit correction'},
    textFieldProps: {
      name: 'correctionText',
      label: 'What needs to change?',
      help: 'The band office can then send you a corrected version. You can sign in the next step.',
      rules: requireText('Describe what needs to change'),
    },
  },
};

/** Collects a rejection or a correction. */
const ResponseFormScreen = ({navigation, route}) => {
  const {requestId, title, state} = route.params;
  const {title: formTitle, buttonProps, textFieldProps} = FORMS_BY_STATE[state];
  const guardRef = useRef(null);
  const [isSigning, setIsSigning] = useState(false);
  const draft = useResponseDraft({
    requestId,
    state,
    textName: textFieldProps.name,
  });
  const {control, handleSubmit} = draft.form;

  const handleValid = () => setIsSigning(true);

  const handleQueued = () => {
    draft.discardLocalDraft();
    guardRef.current.allowLeaving();
    navigation.replace('DocumentResponseConfirmation', {requestId, title});
  };

  return (
    <Screen
      isScrollable
      title={formTitle}
      subtitle={title}
      footer={<Button {...buttonProps} onPress={handleSubmit(handleValid)} />}>
      <FormTextField
        multiline
        isRequired
        control={control}
        maxLength={MAX_TEXT_LENGTH}
        {...textFieldProps}
      />
      {state === 'corrected' && (
        <PhotoField
          value={draft.response.localPhoto}
          onChange={draft.setLocalPhoto}
        />
      )}
      <SignatureStep
        isVisible={isSigning}
        requestId={requestId}
        title={title}
        response={draft.response}
        onQueued={handleQueued}
        onClose={() => setIsSigning(false)}
      />
      <UnsavedChangesGuard
        ref={guardRef}
        hasUnsavedChanges={draft.hasUnsavedChanges}
        message="Your answer hasn’t been sent."
        onDiscard={draft.discardLocalDraft}
      />
    </Screen>
  );
};

export default ResponseFormScreen;
