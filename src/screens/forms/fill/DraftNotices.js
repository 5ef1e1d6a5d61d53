import {useNavigation, useRoute} from '@react-navigation/native';
import ReturnComment from '../../../components/forms/ReturnComment';
import Notice from '../../../components/Notice';
import {useDrafts} from '../../../hooks/useDrafts';
import {formatDayAndTime} from '../../../utils/dates';

const formatChanges = changes =>
  [
    'We kept the answers that still apply.',
    ...changes.map(change => `• ${change}`),
  ].join('\n');

/** Tells the member what has happened to `draft`, above its questions. */
const DraftNotices = ({draft, changes}) => {
  const navigation = useNavigation();
  const wasOpenedBlank = !useRoute().params.submissionId;
  const earlierDraft = useDrafts().find(
    ({id, formId}) => formId === draft.formId && id !== draft.id,
  );

  const openEarlierDraft = () =>
    navigation.replace('FormFill', {
      formId: draft.formId,
      submissionId: earlierDraft.submissionId,
    });

  return (
    <>
      {wasOpenedBlank && earlierDraft && !draft.isConflictCopy && (
        <Notice
          icon="clipboard-edit-outline"
          message={`You have a draft of this form, saved ${formatDayAndTime(earlierDraft.updatedAt)}`}
          actionLabel="Continue that draft"
          onAction={openEarlierDraft}
        />
      )}
      {draft.isResubmission && (
        <ReturnComment
          title="Returned by the band office"
          comment={draft.adminComment}
        />
      )}
      {draft.isConflictCopy && (
        <Notice
          tone="warning"
          icon="content-copy"
          title="This is a second copy"
          message="This form was also changed on another phone, so we kept both. Delete this copy if you don’t need it."
        />
      )}
      {changes?.length > 0 && (
        <Notice
          icon="update"
          title="This form has changed"
          message={formatChanges(changes)}
        />
      )}
    </>
  );
};

export default DraftNotices;
