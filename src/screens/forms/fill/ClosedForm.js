import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import AnswerList from '../../../components/forms/AnswerList';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import EmptyState from '../../../components/states/EmptyState';
import {selectDraft} from '../../../store/draftsSlice';
import DeleteDraftButton from '../DeleteDraftButton';
import {openFormsTab} from '../formsTab';

/** Shows the saved answers of `draft`, if it has any, read-only. */
const ClosedForm = ({draft: openedDraft}) => {
  const navigation = useNavigation();
  const draft =
    useSelector(state => selectDraft(state, openedDraft.id)) ?? openedDraft;
  const {form, answers, signature, updatedAt} = draft;

  if (!updatedAt) {
    return (
      <Screen isScrollable title={form.title}>
        <EmptyState
          icon="lock-outline"
          tone="warning"
          title="This form is closed"
          message="It no longer takes submissions. If you still need it, ask the band office."
          actionLabel="See available forms"
          onAction={() => openFormsTab(navigation, 'available')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      title={form.title}
      subtitle="Draft"
      actions={
        <DeleteDraftButton draft={draft} onDeleted={navigation.goBack} />
      }>
      <Notice
        tone="warning"
        icon="lock-outline"
        title="This form is closed"
        message="You can read your answers, but you can’t change or send them."
      />
      <AnswerList form={form} answers={answers} signature={signature} />
    </Screen>
  );
};

export default ClosedForm;
