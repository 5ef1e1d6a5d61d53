import {useCallback, useMemo, useState} from 'react';
import uuid from 'react-native-uuid';
import {useSelector} from 'react-redux';
import {carryOverDraft} from '../../../drafts/carryOver';
import {
  createBlankDraft,
  createDraftFromSubmission,
  isSupersededBy,
} from '../../../drafts/draft';
import {selectSubmissionDraft} from '../../../store/draftsSlice';

const EDITABLE_STATUSES = ['draft', 'returned'];

const findExistingDraft = ({localDraft, submission, newId}) => {
  const isLocalDraftCurrent =
    localDraft &&
    localDraft.status !== 'deleted' &&
    !(submission && isSupersededBy(localDraft, submission));
  if (isLocalDraftCurrent) {
    return localDraft;
  }
  return EDITABLE_STATUSES.includes(submission?.status)
    ? createDraftFromSubmission(
        submission,
        `${newId}-${submission.draftVersion}`,
      )
    : undefined;
};

/**
 * Returns the draft to edit: a blank one of `form`, or the latest copy of
 * `submissionId`. `changes` is set if it was carried over from an older version.
 * Newer data replaces the result until `pinDraft` is called, so that nothing
 * changes while the member types, signs or takes a photo.
 */
export const useOpenedDraft = ({form, isClosed, submissionId, submission}) => {
  const [newId] = useState(() => uuid.v4());
  const [pinnedResult, setPinnedResult] = useState(null);
  const localDraft = useSelector(state =>
    selectSubmissionDraft(state, submissionId),
  );

  const result = useMemo(() => {
    if (pinnedResult) {
      return pinnedResult;
    }
    const draft = submissionId
      ? findExistingDraft({localDraft, submission, newId})
      : form && createBlankDraft(form, newId);
    return draft && !isClosed && form?.version > draft.form.version
      ? carryOverDraft(draft, form)
      : {draft};
  }, [
    pinnedResult,
    submissionId,
    localDraft,
    submission,
    newId,
    form,
    isClosed,
  ]);
  const pinDraft = useCallback(() => setPinnedResult(result), [result]);

  return {...result, pinDraft};
};
