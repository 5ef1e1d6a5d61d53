import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import Card from '../Card';
import ListSection from '../lists/ListSection';

const LINE_WIDTHS = {
  cards: ['22%', '80%', '96%', '55%'],
  rows: ['70%', '45%'],
  detail: ['30%', '85%', '100%', '96%', '100%', '90%', '60%'],
};
const DEFAULT_COUNTS = {cards: 4, rows: 6, detail: 1};

/** Placeholders in the shape of the content that is loading. */
const Skeleton = ({variant = 'cards', count = DEFAULT_COUNTS[variant]}) => {
  const styles = useStyles(createStyles);
  const indexes = Array.from({length: count}, (_, index) => index);
  const lines = LINE_WIDTHS[variant].map((width, index) => (
    <View key={index} style={[styles.line, {width}]} />
  ));

  const renderCard = index => (
    <Card key={index} style={styles.card}>
      {lines}
    </Card>
  );

  const renderRow = index => (
    <View key={index} style={styles.row}>
      <View style={styles.tile} />
      <View style={styles.rowLines}>{lines}</View>
    </View>
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.skeleton}>
      {variant === 'rows' ? (
        <ListSection>{indexes.map(renderRow)}</ListSection>
      ) : (
        indexes.map(renderCard)
      )}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    skeleton: {gap: theme.spacing.md},
    card: {gap: 14},
    line: {
      height: 14,
      borderRadius: theme.radius.pill,
      backgroundColor: theme.colors.surfaceVariant,
    },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing.md,
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: 9,
    },
    tile: {
      width: 40,
      height: 40,
      borderRadius: theme.radius.button,
      backgroundColor: theme.colors.surfaceVariant,
    },
    rowLines: {flex: 1, gap: theme.spacing.sm},
  });

export default Skeleton;
