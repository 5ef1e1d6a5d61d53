import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {useStyles, useTheme} from '../../../context/ThemeContext';
import {getToneColors} from '../../../theme/tones';
import {CHECK_IN_STATUSES} from '../checkInStatuses';

export const ANSWER_OPTIONS = [
  {value: 'safe', label: 'I’m safe'},
  {value: 'need_help', label: 'I need help'},
];

const AnswerButtons = ({onAnswer}) => {
  const theme = useTheme();
  const styles = useStyles(createStyles);

  const renderButton = ({value, label}) => {
    const {icon, tone} = CHECK_IN_STATUSES[value];
    const {foreground, background} = getToneColors(theme, tone);
    return (
      <Touchable
        key={value}
        aria-label={label}
        onPress={() => onAnswer(value)}
        style={[
          styles.button,
          {backgroundColor: background, borderColor: foreground},
        ]}>
        <Icon name={icon} size={32} color={tone} />
        <AppText variant="cardTitle" color={tone} align="center">
          {label}
        </AppText>
      </Touchable>
    );
  };

  return <View style={styles.buttons}>{ANSWER_OPTIONS.map(renderButton)}</View>;
};

const createStyles = theme =>
  StyleSheet.create({
    buttons: {
      flexDirection: theme.isLargeText ? 'column' : 'row',
      gap: theme.spacing.md,
    },
    button: {
      flex: theme.isLargeText ? undefined : 1,
      alignItems: 'center',
      gap: theme.spacing.xs,
      paddingHorizontal: theme.spacing.sm,
      paddingVertical: theme.spacing.md,
      borderRadius: theme.radius.button,
      borderWidth: 2,
    },
  });

export default AnswerButtons;
