import {formatAnswer} from '../../forms/answerText';
import {isAnswered} from '../../forms/answerValidation';
import {listShownFields} from '../../forms/conditions';
import AppText from '../AppText';
import Badge from '../Badge';
import DetailRow from '../lists/DetailRow';
import ListSection from '../lists/ListSection';
import SignatureImage from '../signature/SignatureImage';
import Attachment from './Attachment';

const Answer = ({field, answer}) => {
  if (field.type !== 'checkbox' && !isAnswered(field, answer)) {
    return <AppText color="textSecondary">No answer</AppText>;
  }
  switch (field.type) {
    case 'file':
      return <Attachment attachment={answer} />;
    case 'signature':
      return <SignatureImage signature={answer} label={field.label} />;
    case 'multichoice':
      return answer.map(option => (
        <AppText key={option} selectable>
          {option}
        </AppText>
      ));
    default:
      return <AppText selectable>{formatAnswer(field, answer)}</AppText>;
  }
};

/** Shows FormValues read-only, and marks the answers of `changedKeys`. */
const AnswerList = ({form, answers, signature, changedKeys = []}) => (
  <>
    <ListSection title="Answers">
      {listShownFields(form.fields, answers).map(field => (
        <DetailRow key={field.key} label={field.label}>
          <Answer field={field} answer={answers[field.key]} />
          {changedKeys.includes(field.key) && (
            <Badge label="Changed" icon="pencil-outline" tone="purple" />
          )}
        </DetailRow>
      ))}
    </ListSection>
    {signature && (
      <ListSection title="Signature">
        <DetailRow>
          <SignatureImage signature={signature} />
        </DetailRow>
      </ListSection>
    )}
  </>
);

export default AnswerList;
