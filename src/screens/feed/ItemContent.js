import {StyleSheet, View} from 'react-native';
import {scale} from 'react-native-size-matters';
import AppText from '../../components/AppText';
import AttachmentRow from '../../components/files/AttachmentRow';
import SectionHeader from '../../components/lists/SectionHeader';
import MarkdownText from '../../components/MarkdownText';
import {useStyles} from '../../context/ThemeContext';
import {formatDayAndTime} from '../../utils/dates';
import UpdateList from '../emergency/UpdateList';
import CategoryBadge from './CategoryBadge';
import EmergencyStatus from './EmergencyStatus';
import ItemPhoto from './ItemPhoto';
import ItemSchedule from './ItemSchedule';

const COVER_HEIGHT = Math.round(scale(180));

/**
 * An item as readers see it, for the detail screen and Compose's preview. It
 * belongs at the top of a ScreenScrollView. children appear below the title.
 */
const ItemContent = ({item, children}) => {
  const styles = useStyles(createStyles);
  const [coverPath, ...galleryPaths] = item.imagePaths;

  return (
    <View style={styles.content}>
      {coverPath && <ItemPhoto item={item} index={0} style={styles.cover} />}
      {item.isEmergency && <EmergencyStatus item={item} />}
      <View style={styles.metaRow}>
        <CategoryBadge category={item.category} />
        <AppText variant="caption">
          Posted {formatDayAndTime(item.publishAt)}
        </AppText>
      </View>
      <AppText role="heading" aria-level={2} variant="pageTitle" selectable>
        {item.title}
      </AppText>
      {children}
      {item.updates?.length > 0 && (
        <>
          <UpdateList updates={item.updates} />
          {item.body !== '' && <SectionHeader title="First message" />}
        </>
      )}
      <ItemSchedule item={item} />
      {item.body !== '' && <MarkdownText source={item.body} />}
      {galleryPaths.length > 0 && (
        <View style={styles.gallery}>
          {galleryPaths.map((path, index) => (
            <View key={path} style={styles.galleryCell}>
              <ItemPhoto
                item={item}
                index={index + 1}
                style={styles.galleryPhoto}
              />
            </View>
          ))}
        </View>
      )}
      {item.attachments.map(file => (
        <AttachmentRow key={file.path} file={file} />
      ))}
    </View>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    content: {gap: theme.spacing.md},
    // Extends over the scroll view's padding, to the edges of the screen.
    cover: {
      height: COVER_HEIGHT,
      marginTop: -theme.spacing.md,
      marginHorizontal: -theme.spacing.lg,
    },
    metaRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: theme.spacing.sm,
    },
    gallery: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      margin: -theme.spacing.xs,
    },
    galleryCell: {width: '33.3%', padding: theme.spacing.xs},
    galleryPhoto: {aspectRatio: 1, borderRadius: theme.radius.input},
  });

export default ItemContent;
