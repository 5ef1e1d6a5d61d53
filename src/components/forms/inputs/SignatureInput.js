import {useState} from 'react';
import {Keyboard} from 'react-native';
import Button from '../../Button';
import ButtonRow from '../../ButtonRow';
import Field from '../../Field';
import SignatureImage from '../../signature/SignatureImage';
import SignatureSheet from '../../signature/SignatureSheet';

const SignatureInput = ({field, fieldProps, value, onChange, storeFile}) => {
  const [isSigning, setIsSigning] = useState(false);

  const handleSignPress = () => {
    Keyboard.dismiss();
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
                onPress: () => onChange(null),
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
    </>
  );
};

export default SignatureInput;
