import Notice from '../../../components/Notice';

const DANGER_ADVICE =
  'If a life is in danger, call 911 or your local emergency number.';

const HelpRequestNotice = ({isSent}) =>
  isSent ? (
    <Notice
      tone="success"
      title="Your request for help was sent"
      message={DANGER_ADVICE}
    />
  ) : (
    <Notice
      tone="warning"
      title="Your request hasn’t been sent yet"
      message={`Keep Riverpost open and it sends when there is a signal. ${DANGER_ADVICE}`}
    />
  );

export default HelpRequestNotice;
