import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {verticalScale} from 'react-native-size-matters';
import IconButton from '../../../components/IconButton';
import AppTextInput from '../../../components/inputs/AppTextInput';
import Field from '../../../components/inputs/Field';
import {useStyles} from '../../../context/ThemeContext';
import {useAsyncPress} from '../../../hooks/useAsyncPress';
import {getHighlightStyle, getInputBoxStyle} from '../../../theme/commonStyles';
import {getLengthError} from '../../../utils/validation';
import {MAX_MESSAGE_LENGTH} from './threadLimits';

/** The input and Send button of a thread. As a Screen's footer it stays above the keyboard. */
const MessageComposer = ({
  label,
  text,
  canSend = text.trim() !== '',
  leading,
  onChangeText,
  onSend,
}) => {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const {handlePress} = useAsyncPress(onSend);
  const lengthError = getLengthError(text, MAX_MESSAGE_LENGTH);

  return (
    <Field error={lengthError}>
      <View style={styles.row}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <AppTextInput
          multiline
          aria-label={label}
          aria-invalid={Boolean(lengthError)}
          placeholder={label}
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && styles.focused]}
        />
        <IconButton
          icon="send"
          label="Send"
          color="onPrimary"
          disabled={!canSend || Boolean(lengthError)}
          onPress={handlePress}
          style={styles.send}
        />
      </View>
    </Field>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: theme.spacing.sm},
    leading: {marginLeft: -theme.spacing.md, marginRight: -theme.spacing.sm},
    input: {
      ...getInputBoxStyle(theme),
      flex: 1,
      minHeight: theme.touchTarget,
      // Longer text scrolls inside the input, so that messages stay in view.
      maxHeight: verticalScale(110),
      paddingHorizontal: theme.spacing.lg,
      // iOS ignores paddingVertical on a multiline input.
      paddingTop: theme.spacing.md,
      paddingBottom: theme.spacing.md,
      borderRadius: theme.radius.sheet,
    },
    focused: getHighlightStyle(theme.colors.primary),
    send: {
      borderRadius: theme.radius.pill,
      backgroundColor: theme.colors.primary,
    },
  });

export default MessageComposer;
