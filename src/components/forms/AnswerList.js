import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import {formatAnswer} from '../../forms/answerText';
import {isAnswered} from '../../forms/answerValidation';
import {listShownFields} from '../../forms/conditions';
import AppText from '../AppText';
import ListSection from '../ListSection';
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

/** Shows FormValues read-only. */
const AnswerList = ({form, answers, signature}) => {
  const styles = useStyles(createStyles);

  return (
    <>
      <ListSection title="Answers">
        {listShownFields(form.fields, answers).map(field => (
          <View key={field.key} style={styles.row}>
            <AppText variant="caption">{field.label}</AppText>
            <Answer field={field} answer={answers[field.key]} />
          </View>
        ))}
      </ListSection>
      {signature && (
        <ListSection title="Signature">
          <View style={styles.row}>
            <SignatureImage signature={signature} />
          </View>
        </ListSection>
      )}
    </>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    row: {
      gap: theme.spacing.xs,
      paddingHorizontal: theme.spacing.lg,
      paddingVertical: theme.spacing.md,
    },
  });

export default AnswerList;
