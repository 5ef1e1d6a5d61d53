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
      flexDirection: theme.isLargeText ? 'column' : 'row',
      gap: theme.spacing.sm,
    },
    tile: {
      ...(theme.isLargeText
        ? {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'}
        : {flex: 1}),
      columnGap: theme.spacing.md,
      paddingVertical: theme.spacing.sm,
      // Without right padding, three labels fit side by side at 320 pt.
      paddingLeft: theme.spacing.sm,
      borderRadius: theme.radius.button,
    },
  });

export default CountTiles;
