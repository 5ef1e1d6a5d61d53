import {StyleSheet, View} from 'react-native';
import {moderateScale} from 'react-native-size-matters';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ServerImage from '../../components/files/ServerImage';
import NewBadge from '../../components/NewBadge';
import {useStyles} from '../../context/ThemeContext';
import {isActiveEmergency} from '../../utils/feed';
import CategoryBadge from './CategoryBadge';

const THUMBNAIL_SIZE = Math.round(moderateScale(76));

const ACTIVE_EMERGENCY_BADGE = {
  label: 'Emergency',
  icon: 'alert',
  tone: 'danger',
};
const EXPIRED_EMERGENCY_BADGE = {
  label: 'Past alert',
  icon: 'alert-outline',
  tone: 'neutral',
};
const ALL_CLEAR_BADGE = {
  label: 'All clear',
  icon: 'check-circle',
  tone: 'success',
};

const getEmergencyBadge = (item, now) => {
  if (isActiveEmergency(item, now)) {
    return ACTIVE_EMERGENCY_BADGE;
  }
  return item.endedAt ? ALL_CLEAR_BADGE : EXPIRED_EMERGENCY_BADGE;
};

const ItemCardSummary = ({item, isNew, now}) => {
  const styles = useStyles(createStyles);
  const [thumbnailPath] = item.imagePaths;

  return (
    <View style={styles.summary}>
      <View style={styles.text}>
        <View style={styles.badges}>
          {item.isEmergency && <Badge {...getEmergencyBadge(item, now)} />}
          <CategoryBadge category={item.category} />
          {isNew && <NewBadge />}
        </View>
        <AppText variant="cardTitle">{item.title}</AppText>
        {item.excerpt !== '' && (
          <AppText variant="secondary" numberOfLines={2}>
            {item.excerpt}
          </AppText>
        )}
      </View>
      {thumbnailPath && (
        <ServerImage
          path={thumbnailPath}
          variant="thumbnail"
          style={styles.thumbnail}
        />
      )}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    summary: {
      flexDirection: theme.isLargeText ? 'column' : 'row',
      gap: theme.spacing.md,
    },
    text: {flex: theme.isLargeText ? undefined : 1, gap: theme.spacing.xs},
    badges: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: theme.spacing.sm,
      rowGap: theme.spacing.xs,
    },
    thumbnail: {
      width: theme.isLargeText ? '100%' : THUMBNAIL_SIZE,
      height: theme.isLargeText ? 2 * THUMBNAIL_SIZE : THUMBNAIL_SIZE,
      overflow: 'hidden',
      borderRadius: theme.radius.input,
    },
  });

export default ItemCardSummary;
