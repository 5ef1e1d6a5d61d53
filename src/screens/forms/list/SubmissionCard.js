import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import ReturnComment from '../../../components/forms/ReturnComment';
import SubmissionStatusBadge from '../../../components/forms/SubmissionStatusBadge';
import RecordCard from '../../../components/RecordCard';
import {formatSentDetails} from '../labels';
import ResubmitButton from '../ResubmitButton';

const SubmissionCard = ({submission}) => {
  const navigation = useNavigation();
  const {id, form, status, adminComment} = submission;

  return (
    <RecordCard
      title={form.title}
      details={formatSentDetails(submission)}
      badge={<SubmissionStatusBadge status={status} />}
      onPress={() =>
        navigation.navigate('SubmissionDetail', {submissionId: id})
      }>
      {status === 'returned' && (
        <>
          <ReturnComment comment={adminComment} />
          <ResubmitButton variant="secondary" submission={submission} />
        </>
      )}
    </RecordCard>
  );
};

export default memo(SubmissionCard);
