import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import NewBadge from '../../../components/NewBadge';
import {useStyles} from '../../../context/ThemeContext';
import {formatTimeOrDate} from '../../../utils/dates';

/** A ticket or an admin thread in a list. */
const ThreadCard = ({thread, badge, detail, onPress}) => {
  const styles = useStyles(createStyles);

  return (
    <Card onPress={onPress}>
      {(badge || thread.isUnread) && (
        <View style={styles.row}>
          {badge}
          {thread.isUnread && <NewBadge />}
        </View>
      )}
      <View>
        <AppText variant="cardTitle">{thread.subject}</AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {thread.preview || 'Screenshot'}
        </AppText>
      </View>
      <Divider />
      <View style={styles.row}>
        <AppText
          variant="label"
          color="link"
          numberOfLines={2}
          style={styles.detail}>
          {detail}
        </AppText>
        <AppText variant="caption">
          {formatTimeOrDate(thread.updatedAt)}
        </AppText>
      </View>
    </Card>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: theme.spacing.sm,
      rowGap: theme.spacing.xs,
    },
    detail: {flexGrow: 1, flexShrink: 1},
  });

export default ThreadCard;
