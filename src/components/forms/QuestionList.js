import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {listQuestions} from '../../forms/questions';
import AppText from '../AppText';
import Question from './Question';

/**
 * Renders the description and the shown questions of `form`.
 * `storeFile(localFile)` resolves with the file to keep as the answer,
 * `registerView(name, view)` receives each question's view, and `onEditStart` is
 * called when a file picker or the signature sheet opens. All must be stable.
 */
const QuestionList = ({
  form,
  control,
  storeFile,
  registerView,
  onEditStart,
}) => {
  const {spacing} = useTheme();
  const questions = useWatch({
    control,
    compute: values =>
      listQuestions(form, values).map(({name, field}) => ({name, field})),
  });

  return (
    <View style={{gap: spacing.lg}}>
      {Boolean(form.description) && (
        <AppText variant="secondary">{form.description}</AppText>
      )}
      {questions.map(({name, field}) => (
        <Question
          key={name}
          control={control}
          name={name}
          field={field}
          storeFile={storeFile}
          registerView={registerView}
          onEditStart={onEditStart}
        />
      ))}
    </View>
  );
};

export default QuestionList;
