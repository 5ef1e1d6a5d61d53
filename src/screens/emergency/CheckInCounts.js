import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ProgressBar from '../../components/ProgressBar';
import {useStyles, useTheme} from '../../context/ThemeContext';
import {getToneColors} from '../../theme/tones';
import {formatNumber} from '../../utils/text';
import {CHECK_IN_STATUSES} from './checkInStatuses';

/** children appear below the counts. */
const CheckInCounts = ({emergency, children}) => {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const {safeCount, needHelpCount, noAnswerCount} = emergency;
  const answerCount = safeCount + needHelpCount;
  const totalCount = answerCount + noAnswerCount;

  const renderCount = (status, count) => {
    const {pluralLabel, tone} = CHECK_IN_STATUSES[status];
    const {background} = getToneColors(theme, tone);
    return (
      <View
        accessible
        role="group"
        aria-label={`${pluralLabel}: ${formatNumber(count)}`}
        style={[styles.tile, {backgroundColor: background}]}>
        <AppText variant="pageTitle" color={tone}>
          {formatNumber(count)}
        </AppText>
        <AppText variant="secondary" color={tone}>
          {pluralLabel}
        </AppText>
      </View>
    );
  };

  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="pageTitle">
        {formatNumber(answerCount)} of {formatNumber(totalCount)} answered
      </AppText>
      <ProgressBar label="Answered" progress={answerCount / totalCount} />
      <View style={styles.tiles}>
        {renderCount('safe', safeCount)}
        {renderCount('need_help', needHelpCount)}
        {renderCount('no_answer', noAnswerCount)}
      </View>
      {children}
    </Card>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    card: {gap: theme.spacing.md},
    tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm},
    tile: {
      flexGrow: 1,
      minWidth: '24%',
      padding: theme.spacing.sm,
      borderRadius: theme.radius.button,
    },
  });

export default CheckInCounts;
