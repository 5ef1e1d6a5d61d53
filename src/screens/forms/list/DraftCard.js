import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Badge from '../../../components/Badge';
import RecordCard from '../../../components/RecordCard';
import {useStyles} from '../../../context/ThemeContext';
import {isSynced} from '../../../drafts/draft';
import {getProgress} from '../../../forms/questions';
import {joinDetails} from '../../../utils/text';
import DeleteDraftButton from '../DeleteDraftButton';
import {formatSaveTime} from '../labels';

const listBadges = (draft, isFormClosed) =>
  [
    isFormClosed && {
      label: 'Form closed',
      icon: 'lock-outline',
      tone: 'neutral',
    },
    draft.isConflictCopy && {
      label: 'Second copy',
      icon: 'content-copy',
      tone: 'warning',
    },
    !isSynced(draft) && {
      label: 'Saved on this phone',
      icon: 'cellphone',
      tone: 'teal',
    },
  ].filter(Boolean);

const DraftCard = ({draft, isFormClosed, now}) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const {form, formId, submissionId, updatedAt} = draft;
  const {answeredCount, requiredCount} = getProgress(form, draft);
  const badges = listBadges(draft, isFormClosed);

  return (
    <RecordCard
      title={form.title}
      details={joinDetails(
        `Saved ${formatSaveTime(updatedAt, now)}`,
        requiredCount > 0 && `${answeredCount} of ${requiredCount} answered`,
      )}
      badge={
        badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )
      }
      action={<DeleteDraftButton draft={draft} />}
      onPress={() => navigation.navigate('FormFill', {formId, submissionId})}
    />
  );
};

const createStyles = theme =>
  StyleSheet.create({
    badges: {
      width: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: theme.spacing.xs,
    },
  });

export default DraftCard;
