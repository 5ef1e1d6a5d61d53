import {useNavigation} from '@react-navigation/native';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import FormProgress from '../../../components/forms/FormProgress';
import QuestionList from '../../../components/forms/QuestionList';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import {useStyles, useTheme} from '../../../context/ThemeContext';
import {useAnswerForm} from '../../../hooks/useAnswerForm';
import {useDeviceTime} from '../../../hooks/useDeviceTime';
import {selectDraft} from '../../../store/draftsSlice';
import DeleteDraftButton from '../DeleteDraftButton';
import {formatSaveTime} from '../labels';
import DraftNotices from './DraftNotices';
import SubmitFooter from './SubmitFooter';
import {useAutosave} from './useAutosave';
import {useDraftActions} from './useDraftActions';
import {useFailedEntry} from './useFailedEntry';
import {useScrollToError} from './useScrollToError';

/** `draft` gives the initial values. `onEdit`, which must be stable, is called as a change begins. */
const DraftEditor = ({draft, changes, onEdit}) => {
  const {form} = draft;
  const navigation = useNavigation();
  const {isLargeText} = useTheme();
  const styles = useStyles(createStyles);
  const now = useDeviceTime();
  const savedDraft =
    useSelector(state => selectDraft(state, draft.id)) ?? draft;
  const answerForm = useAnswerForm(draft);
  const {control, getValues} = answerForm;
  const failedEntry = useFailedEntry(draft, answerForm);
  const {saveDraft, submitDraft, storeFile, hasStorageFailed} = useDraftActions(
    {draft, getValues, failedEntry},
  );
  const stopAutosave = useAutosave(answerForm, {onEdit, onSave: saveDraft});
  const {scrollRef, registerView, scrollToFirstError} = useScrollToError(form);

  const submitValidForm = async () => {
    onEdit();
    const submissionId = await submitDraft();
    if (submissionId) {
      stopAutosave();
      navigation.replace('SubmitConfirmation', {
        submissionId,
        title: form.title,
      });
    }
  };

  const handleSubmit = () => {
    Keyboard.dismiss();
    return answerForm.handleSubmit(submitValidForm, () =>
      scrollToFirstError(getValues()),
    )();
  };

  const handleDeleted = () => {
    onEdit();
    stopAutosave();
    navigation.goBack();
  };

  const getSaveStatus = () => {
    if (hasStorageFailed) {
      return 'Draft not saved';
    }
    return savedDraft.updatedAt
      ? `Draft saved ${formatSaveTime(savedDraft.updatedAt, now)}`
      : 'Saves as you go';
  };

  return (
    <Screen
      title={form.title}
      subtitle={getSaveStatus()}
      actions={
        savedDraft.updatedAt ? (
          <DeleteDraftButton draft={savedDraft} onDeleted={handleDeleted} />
        ) : (
          <View style={styles.deleteButtonPlaceholder} />
        )
      }
      footer={
        <SubmitFooter
          form={form}
          control={control}
          hasStorageFailed={hasStorageFailed}
          onRetrySave={saveDraft}
          onSubmit={handleSubmit}
        />
      }>
      {/* With large text, a fixed bar would leave no room above the keyboard. */}
      {!isLargeText && (
        <FormProgress
          form={form}
          control={control}
          style={styles.fixedProgress}
        />
      )}
      <ScreenScrollView ref={scrollRef}>
        {isLargeText && <FormProgress form={form} control={control} />}
        <DraftNotices draft={savedDraft} changes={changes} />
        <QuestionList
          form={form}
          control={control}
          storeFile={storeFile}
          registerView={registerView}
          onEditStart={onEdit}
        />
      </ScreenScrollView>
    </Screen>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    // Keeps the first autosave from rewrapping the title and moving the questions.
    deleteButtonPlaceholder: {width: theme.touchTarget},
    fixedProgress: {
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.sm,
    },
  });

export default DraftEditor;
