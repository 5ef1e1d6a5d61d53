import {parseServerAnswers} from '../../forms/serverAnswers';
import AnswerList from './AnswerList';

/** Shows `revision` by its own form version. `files` are the submission's. */
const SubmissionAnswers = ({revision, files, changedKeys}) => (
  <AnswerList
    form={revision.form}
    answers={parseServerAnswers(revision, files)}
    signature={revision.signature}
    changedKeys={changedKeys}
  />
);

export default SubmissionAnswers;
