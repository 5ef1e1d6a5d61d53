import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import {getSubmissionStatus} from '../../forms/submissionStatus';
import {formatDateTime} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import AppText from '../AppText';
import IconTile from '../IconTile';
import ListSection from '../lists/ListSection';

const COMMENT_EVENT = {
  label: 'Comment',
  icon: 'message-text-outline',
  tone: 'neutral',
};

const describeEvent = ({status, revisionNumber}) => {
  const description = getSubmissionStatus(status) ?? COMMENT_EVENT;
  return status === 'submitted' && revisionNumber > 1
    ? {...description, label: 'Resubmitted'}
    : description;
};

/** Lists the status changes and comments of `submission`, newest first. */
const SubmissionHistory = ({submission: {history = []}}) => {
  const styles = useStyles(createStyles);

  const renderEvent = event => {
    const {label, icon, tone} = describeEvent(event);
    return (
      <View key={event.id} accessible style={styles.event}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="caption">
            {joinDetails(event.authorName, formatDateTime(event.createdAt))}
          </AppText>
          {Boolean(event.comment) && (
            <AppText selectable style={styles.comment}>
              {event.comment}
            </AppText>
          )}
        </View>
      </View>
    );
  };

  return (
    <ListSection title="History">
      {history.map(renderEvent).reverse()}
    </ListSection>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    event: {
      flexDirection: 'row',
      gap: theme.spacing.md,
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.md,
    },
    text: {flex: 1},
    comment: {marginTop: theme.spacing.xs},
  });

export default SubmissionHistory;
