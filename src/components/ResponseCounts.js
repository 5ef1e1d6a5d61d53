import {StyleSheet, View} from 'react-native';
import {useStyles, useTheme} from '../context/ThemeContext';
import {getToneColors} from '../theme/tones';
import {formatNumber} from '../utils/text';
import AppText from './AppText';
import Card from './Card';
import ProgressBar from './ProgressBar';

/** "14 of 20 answered" */
export const formatAnsweredCount = (answeredCount, totalCount) =>
  `${formatNumber(answeredCount)} of ${formatNumber(totalCount)} answered`;

/** tiles are [{label, count, tone}], and children appear below them. */
const ResponseCounts = ({answeredCount, totalCount, tiles, children}) => {
  const theme = useTheme();
  const styles = useStyles(createStyles);

  const renderTile = ({label, count, tone}) => (
    <View
      key={label}
      accessible
      role="group"
      aria-label={`${label}: ${formatNumber(count)}`}
      style={[
        styles.tile,
        {backgroundColor: getToneColors(theme, tone).background},
      ]}>
      <AppText variant="pageTitle" color={tone}>
        {formatNumber(count)}
      </AppText>
      <AppText variant="secondary" color={tone}>
        {label}
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="pageTitle">
        {formatAnsweredCount(answeredCount, totalCount)}
      </AppText>
      <ProgressBar label="Answered" progress={answeredCount / totalCount} />
      <View style={styles.tiles}>{tiles.map(renderTile)}</View>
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

export default ResponseCounts;
