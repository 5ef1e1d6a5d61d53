import {StyleSheet, View} from 'react-native';
import {useStyles, useTheme} from '../context/ThemeContext';
import {getToneColors} from '../theme/tones';
import {formatNumber} from '../utils/text';
import AppText from './AppText';

/** Large counts side by side. Each of tiles is {label, count, tone}. */
const CountTiles = ({tiles}) => {
  const theme = useTheme();
  const styles = useStyles(createStyles);

  const renderTile = ({label, count, tone}) => {
    const {background} = getToneColors(theme, tone);
    return (
      <View
        key={label}
        accessible
        role="group"
        aria-label={`${label}: ${formatNumber(count)}`}
        style={[styles.tile, {backgroundColor: background}]}>
        <AppText variant="pageTitle" color={tone}>
          {formatNumber(count)}
        </AppText>
        <AppText variant="label" color={tone}>
          {label}
        </AppText>
      </View>
    );
  };

  return <View style={styles.tiles}>{tiles.map(renderTile)}</View>;
};

const createStyles = theme =>
  StyleSheet.create({
    tiles: {
      ...(!theme.isLargeText && {flexDirection: 'row', flexWrap: 'wrap'}),
      gap: theme.spacing.sm,
    },
    tile: {
      ...(theme.isLargeText
        ? {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'}
        : {flexGrow: 1, minWidth: '28%'}),
      columnGap: theme.spacing.md,
      paddingVertical: theme.spacing.sm,
      paddingLeft: theme.spacing.sm,
      // With less right padding, three labels fit side by side at 320 pt.
      paddingRight: theme.spacing.xs,
      borderRadius: theme.radius.button,
    },
  });

export default CountTiles;
