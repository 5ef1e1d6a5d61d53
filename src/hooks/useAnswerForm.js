import {set, useForm} from 'react-hook-form';
import {getQuestionErrorMessage, listQuestions} from '../forms/questions';

const resolveValues = (values, {form}) => {
  const errors = {};
  for (const question of listQuestions(form, values)) {
    if (question.errorCode) {
      set(errors, question.name, {
        type: question.errorCode,
        message: getQuestionErrorMessage(question),
      });
    }
  }
  return {values, errors};
};

/** Returns the react-hook-form instance that holds the FormValues of `form`. */
export const useAnswerForm = ({form, answers = {}, signature = null}) =>
  useForm({
    mode: 'onTouched',
    resolver: resolveValues,
    context: {form},
    // The library would skip questions that have no text input.
    shouldFocusError: false,
    defaultValues: {
      answers: Object.fromEntries(
        form.fields.map(({key}) => [key, answers[key] ?? null]),
      ),
      signature,
    },
  });
