import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import {useStyles} from '../../../context/ThemeContext';
import {formatReferenceNumber} from '../../../forms/submissionStatus';
import {formatShortDate} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import TitleWithStatus from './TitleWithStatus';

const SubmissionRow = ({submission, onPress}) => {
  const styles = useStyles(createStyles);
  const sentLabel = submission.revisionNumber > 1 ? 'Sent again' : 'Sent';
  const details = joinDetails(
    formatReferenceNumber(submission.referenceNumber),
    `${sentLabel} ${formatShortDate(submission.submittedAt)}`,
  );

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <TitleWithStatus status={submission.status}>
        <AppText variant="bodyStrong">{submission.userName}</AppText>
      </TitleWithStatus>
      <AppText variant="secondary">{submission.formTitle}</AppText>
      <AppText variant="caption">{details}</AppText>
    </Touchable>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    row: {
      gap: 2,
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.md,
    },
  });

export default SubmissionRow;
