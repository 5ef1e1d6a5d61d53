import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Divider from '../../components/Divider';
import QueueStatus from '../../components/offline/QueueStatus';
import Touchable from '../../components/Touchable';
import {useStyles} from '../../context/ThemeContext';
import {LIKE_OPERATION} from '../../queue/operations/feedOperations';
import {getCardStyle} from '../../theme/commonStyles';
import {formatRelativeTime} from '../../utils/dates';
import ItemCardSummary from './ItemCardSummary';
import {getKeyDate} from './itemLabels';
import LikeButton from './LikeButton';

/** now is epoch milliseconds; today is the community's YYYY-MM-DD date. */
const ItemCard = ({item, isNew, now, today}) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const keyDate = getKeyDate(item, today);

  const handlePress = () =>
    navigation.navigate('ItemDetail', {itemId: item.id});

  return (
    <View role="article" style={styles.card}>
      <Touchable onPress={handlePress} style={styles.summary}>
        <ItemCardSummary item={item} isNew={isNew} now={now} />
      </Touchable>
      <Divider isInset />
      <View style={styles.metaRow}>
        <View style={styles.dates}>
          {keyDate && (
            <AppText
              variant="label"
              color={keyDate.isPast ? 'textSecondary' : 'link'}>
              {keyDate.label}
            </AppText>
          )}
          <AppText variant="caption">
            {formatRelativeTime(item.publishAt, now)}
          </AppText>
        </View>
        <LikeButton item={item} />
      </View>
      <QueueStatus
        type={LIKE_OPERATION}
        recordId={item.id}
        style={styles.queueStatus}
      />
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    card: getCardStyle(theme),
    summary: {
      padding: theme.spacing.lg,
      paddingTop: 14,
      paddingBottom: theme.spacing.md,
    },
    metaRow: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: theme.spacing.lg,
      paddingRight: theme.spacing.xs,
    },
    dates: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: theme.spacing.sm,
      paddingVertical: theme.spacing.sm,
    },
    queueStatus: {
      marginHorizontal: theme.spacing.lg,
      marginBottom: theme.spacing.md,
    },
  });

export default memo(ItemCard);
