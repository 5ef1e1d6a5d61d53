import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import SubmissionAnswers from '../../../components/forms/SubmissionAnswers';
import SubmissionHistory from '../../../components/forms/SubmissionHistory';
import PrintRecordButton from '../../../components/PrintRecordButton';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import {useToast} from '../../../context/ToastContext';
import {formatReferenceNumber} from '../../../forms/submissionStatus';
import {
  useNextSubmission,
  WAITING_STATUSES,
} from '../../../hooks/useAdminSubmissions';
import {joinDetails} from '../../../utils/text';
import {listChangedKeys} from './resubmission';
import {ACCEPT_ACTION, COMMENT_ACTION, RETURN_ACTION} from './reviewActions';
import ReviewSheet from './ReviewSheet';
import StatusCard from './StatusCard';
import {useWaitingLabel} from './useWaitingLabel';

/** With `queueFilter`, a decision opens the next submission of that list. */
const SubmissionReview = ({query, queueFilter}) => {
  const submission = query.data;
  const navigation = useNavigation();
  const showToast = useToast();
  const [sheet, setSheet] = useState({
    isVisible: false,
    action: COMMENT_ACTION,
  });
  const nextSubmission = useNextSubmission(submission, queueFilter);
  const waitingLabel = useWaitingLabel(queueFilter);
  const reference = formatReferenceNumber(submission.referenceNumber);

  const openSheet = action => setSheet({isVisible: true, action});

  const openNextSubmission = () =>
    navigation.replace('SubmissionReview', {
      submissionId: nextSubmission.id,
      queueFilter,
    });

  const handleDecided = () => {
    showToast(`${reference} ${sheet.action.outcome}`);
    if (nextSubmission) {
      openNextSubmission();
    } else if (queueFilter) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      title={submission.userName}
      subtitle={joinDetails(reference, waitingLabel)}
      query={query}
      actions={
        nextSubmission && (
          <Button variant="text" label="Next" onPress={openNextSubmission} />
        )
      }
      footer={
        WAITING_STATUSES.includes(submission.status) && (
          <ButtonRow>
            <Button
              variant="danger"
              label="Return"
              onPress={() => openSheet(RETURN_ACTION)}
            />
            <Button label="Accept" onPress={() => openSheet(ACCEPT_ACTION)} />
          </ButtonRow>
        )
      }>
      <ScreenScrollView onRefresh={query.refetch}>
        <StatusCard
          submission={submission}
          onComment={() => openSheet(COMMENT_ACTION)}
        />
        <SubmissionAnswers
          revision={submission.revisions.at(-1)}
          files={submission.files}
          changedKeys={listChangedKeys(submission)}
        />
        <SubmissionHistory submission={submission} />
        <PrintRecordButton
          type="submission"
          id={submission.id}
          name={`${submission.form.title}, ${reference}`}
        />
      </ScreenScrollView>
      <ReviewSheet
        {...sheet}
        submission={submission}
        onSent={
          sheet.action.status ? handleDecided : () => showToast('Comment sent')
        }
        onClose={() => setSheet({...sheet, isVisible: false})}
      />
    </Screen>
  );
};

export default SubmissionReview;
