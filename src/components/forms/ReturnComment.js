import Notice from '../Notice';

/** Shows why a reviewer returned a submission. */
const ReturnComment = ({title, comment}) => (
  <Notice
    tone="warning"
    icon="message-text-outline"
    title={title}
    message={comment}
  />
);

export default ReturnComment;
