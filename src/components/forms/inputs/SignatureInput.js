import {useState} from 'react';
import Button from '../../Button';
import ButtonRow from '../../ButtonRow';
import Field from '../../inputs/Field';
import SignatureImage from '../../signature/SignatureImage';
import SignatureSheet from '../../signature/SignatureSheet';
import RemoveAnswerDialog from './RemoveAnswerDialog';

const SignatureInput = ({
  field,
  fieldProps,
  value,
  onChange,
  onEditStart,
  storeFile,
}) => {
  const [isSigning, setIsSigning] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);

  const handleSignPress = () => {
    onEditStart?.();
    setIsSigning(true);
  };

  const handleAccept = async signature =>
    onChange({...signature, localFile: await storeFile(signature.localFile)});

  const renderButton = (label, buttonProps) => (
    <Button
      variant="secondary"
      label={label}
      aria-label={`${label}: ${field.label}`}
      {...buttonProps}
    />
  );

  return (
    <>
      <Field {...fieldProps}>
        {value ? (
          <>
            <SignatureImage signature={value} label={field.label} />
            <ButtonRow>
              {renderButton('Sign again', {onPress: handleSignPress})}
              {renderButton('Remove', {
                variant: 'danger',
                onPress: () => setIsRemoving(true),
              })}
            </ButtonRow>
          </>
        ) : (
          renderButton('Tap to sign', {icon: 'draw', onPress: handleSignPress})
        )}
      </Field>
      <SignatureSheet
        isVisible={isSigning}
        onAccept={handleAccept}
        onClose={() => setIsSigning(false)}
      />
      <RemoveAnswerDialog
        isVisible={isRemoving}
        subject="signature"
        message="To get it back, the same person has to sign again."
        onConfirm={() => onChange(null)}
        onClose={() => setIsRemoving(false)}
      />
    </>
  );
};

export default SignatureInput;
