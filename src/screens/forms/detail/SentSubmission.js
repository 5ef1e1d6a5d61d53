import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ReturnComment from '../../../components/forms/ReturnComment';
import SubmissionAnswers from '../../../components/forms/SubmissionAnswers';
import SubmissionHistory from '../../../components/forms/SubmissionHistory';
import SubmissionStatusBadge from '../../../components/forms/SubmissionStatusBadge';
import PrintRecordButton from '../../../components/PrintRecordButton';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import {formatSentDetails} from '../labels';
import ResubmitButton from '../ResubmitButton';

const EXPLANATIONS_BY_STATUS = {
  submitted:
    'The band office has your form. We’ll let you know when they look at it.',
  in_review:
    'The band office is looking at your form. We’ll let you know what they decide.',
  accepted: 'The band office accepted your form.',
  returned: 'The band office needs a change before they can accept your form.',
};

// Until its detail has loaded, a submission has signature paths but no revisions.
const getLatestRevision = ({revisions, form, answers, signaturePath}) =>
  revisions?.at(-1) ?? {
    form,
    answers,
    signature: signaturePath && {path: signaturePath},
    fieldSignatures: Object.fromEntries(
      form.fields
        .filter(({type}) => type === 'signature')
        .map(({key}) => [key, {path: answers[key]}]),
    ),
  };

const SentSubmission = ({query}) => {
  const submission = query.data;
  const isReturned = submission.status === 'returned';

  return (
    <Screen
      title={submission.form.title}
      subtitle={formatSentDetails(submission)}
      query={query}
      footer={isReturned && <ResubmitButton submission={submission} />}>
      <ScreenScrollView onRefresh={query.refetch}>
        <Card>
          <SubmissionStatusBadge status={submission.status} />
          <AppText>{EXPLANATIONS_BY_STATUS[submission.status]}</AppText>
          {isReturned && <ReturnComment comment={submission.adminComment} />}
        </Card>
        <SubmissionHistory submission={submission} />
        <SubmissionAnswers
          revision={getLatestRevision(submission)}
          files={submission.files}
        />
        <PrintRecordButton
          type="submission"
          id={submission.id}
          name={submission.form.title}
        />
      </ScreenScrollView>
    </Screen>
  );
};

export default SentSubmission;
