import Screen from '../../../components/Screen';
import EmptyState from '../../../components/states/EmptyState';
import QueryFallback from '../../../components/states/QueryFallback';
import Skeleton from '../../../components/states/Skeleton';
import {useCurrentForm} from '../../../hooks/useForms';
import {useSubmission} from '../../../hooks/useSubmissions';
import ClosedForm from './ClosedForm';
import DraftEditor from './DraftEditor';
import {useOpenedDraft} from './useOpenedDraft';

const FormFillScreen = ({navigation, route}) => {
  const {formId, submissionId} = route.params;
  const {form, isClosed, query: formQuery} = useCurrentForm(formId);
  const submissionQuery = useSubmission(submissionId);
  const submission = submissionQuery.data;
  const {draft, changes, pinDraft} = useOpenedDraft({
    form,
    isClosed,
    submissionId,
    submission,
  });

  if (!draft) {
    return (
      <Screen isScrollable title={form?.title ?? 'Form'}>
        {submission ? (
          <EmptyState
            icon="clipboard-check-outline"
            tone="success"
            title="This form was already sent"
            message="It can’t be changed unless the band office returns it to you."
            actionLabel="View your form"
            onAction={() =>
              navigation.replace('SubmissionDetail', {submissionId})
            }
          />
        ) : (
          <QueryFallback
            query={submissionId ? submissionQuery : formQuery}
            subject="form"
            skeleton={<Skeleton />}
          />
        )}
      </Screen>
    );
  }
  // Returning a submission reopens it, whatever has happened to its form.
  if (isClosed && !draft.isResubmission) {
    return <ClosedForm draft={draft} />;
  }
  return (
    <DraftEditor
      key={`${draft.id}/${draft.form.version}`}
      draft={draft}
      changes={changes}
      onEdit={pinDraft}
    />
  );
};

export default FormFillScreen;
