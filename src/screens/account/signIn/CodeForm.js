import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import TextField from '../../../components/inputs/TextField';
import {useStyles, useTheme} from '../../../context/ThemeContext';
import {useSignIn} from '../../../hooks/useAccount';
import SignInError from './SignInError';
import {usePendingCodeRequest} from './usePendingCodeRequest';
import {useSignInForm} from './useSignInForm';

const CODE_LENGTH = 6;
const CODE_RULES = {
  validate: code => code.length === CODE_LENGTH || 'Enter all 6 digits',
};

// Pasted text may have spaces inside the code, or a whole sentence around it.
const extractCode = text =>
  text.match(/\d{6}/)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);

const CodeForm = ({email}) => {
  const {typography} = useTheme();
  const styles = useStyles(createStyles);
  const signIn = useSignIn();
  const {clearRequest} = usePendingCodeRequest();
  const {control, submitForm, isSubmitting, error, waitSeconds} = useSignInForm(
    {
      defaultValues: {code: ''},
      onSubmit: ({code}) => {
        // After sign-in, the visitor's persisted values cannot be changed.
        clearRequest();
        return signIn.mutateAsync({email, code});
      },
    },
  );
  const {field, fieldState} = useController({
    control,
    name: 'code',
    rules: CODE_RULES,
  });

  const handleChangeText = text => {
    const code = extractCode(text);
    const isNewCode = code.length === CODE_LENGTH && code !== field.value;
    field.onChange(code);
    if (isNewCode) {
      submitForm();
    }
  };

  return (
    <>
      <TextField
        ref={field.ref}
        label="6-digit code"
        value={field.value}
        error={fieldState.error?.message}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        maxFontSizeMultiplier={typography.pageTitle.maxFontSizeMultiplier}
        onChangeText={handleChangeText}
        onSubmitEditing={submitForm}
        style={styles.code}
      />
      <SignInError error={error} waitSeconds={waitSeconds} />
      <Button
        label="Sign in"
        isLoading={isSubmitting}
        disabled={waitSeconds > 0}
        onPress={submitForm}
      />
    </>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    code: {
      fontSize: theme.typography.pageTitle.style.fontSize,
      fontWeight: '700',
      letterSpacing: theme.spacing.sm,
      textAlign: 'center',
    },
  });

export default CodeForm;
