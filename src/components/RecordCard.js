import {StyleSheet, View} from 'react-native';
import {useStyles} from '../context/ThemeContext';
import AppText from './AppText';
import Card from './Card';
import Touchable from './Touchable';

// The badge moves below the text before the text gets narrower than this.
const MIN_TEXT_WIDTH = 150;

/**
 * The card of a form or a document. `action` and `children` may hold
 * buttons, so they are outside the area that onPress covers.
 */
const RecordCard = ({title, details, badge, action, onPress, children}) => {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          onPress={onPress}
          style={[styles.summary, action && styles.summaryBeforeAction]}>
          <View style={styles.text}>
            <AppText variant="cardTitle">{title}</AppText>
            <AppText variant="caption">{details}</AppText>
          </View>
          {badge}
        </Touchable>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children && <View style={styles.content}>{children}</View>}
    </Card>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    card: {gap: 0, padding: 0},
    row: {flexDirection: 'row'},
    summary: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: theme.spacing.sm,
      padding: theme.spacing.lg,
    },
    summaryBeforeAction: {paddingRight: 0},
    text: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: MIN_TEXT_WIDTH * theme.fontScale,
    },
    action: {padding: theme.spacing.xs},
    content: {
      gap: theme.spacing.sm,
      marginTop: -theme.spacing.xs,
      paddingHorizontal: theme.spacing.lg,
      paddingBottom: theme.spacing.lg,
    },
  });

export default RecordCard;
