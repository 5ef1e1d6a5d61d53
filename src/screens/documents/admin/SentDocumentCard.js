import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ProgressBar from '../../../components/ProgressBar';
import {formatAnsweredCount} from '../../../components/ResponseCounts';
import {useStyles} from '../../../context/ThemeContext';
import {formatNumber, joinDetails} from '../../../utils/text';
import {
  BADGES_BY_STATE,
  formatSentDates,
  isPastDue,
  OVERDUE_BADGE,
} from '../requestStatus';

const renderCountBadge = (state, count) =>
  count > 0 && (
    <Badge
      {...BADGES_BY_STATE[state]}
      label={`${formatNumber(count)} ${state}`}
    />
  );

const SentDocumentCard = ({sentDocument, today, onPress}) => {
  const styles = useStyles(createStyles);
  const {answeredCount, recipientCount, openCount, dueAt} = sentDocument;

  return (
    <Card onPress={onPress}>
      <View>
        <AppText variant="cardTitle">{sentDocument.title}</AppText>
        <AppText variant="caption">
          {joinDetails(
            sentDocument.previousDocumentId && 'Corrected version',
            formatSentDates(sentDocument, today),
          )}
        </AppText>
      </View>
      <View aria-hidden>
        <ProgressBar progress={answeredCount / recipientCount} />
      </View>
      <View style={styles.summary}>
        <AppText variant="label" color="link">
          {formatAnsweredCount(answeredCount, recipientCount)}
        </AppText>
        <View style={styles.badges}>
          {openCount > 0 && isPastDue(dueAt, today) && (
            <Badge {...OVERDUE_BADGE} />
          )}
          {renderCountBadge('rejected', sentDocument.rejectedCount)}
          {renderCountBadge('corrected', sentDocument.correctedCount)}
        </View>
      </View>
    </Card>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: theme.spacing.sm,
    },
    badges: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: theme.spacing.xs,
      maxWidth: '100%',
    },
  });

export default SentDocumentCard;
