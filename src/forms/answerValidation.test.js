import answerCases from '../../server/internal/form/testdata/answer_cases.json';
import {validateAnswers} from './answerValidation';

test.each(answerCases)('$name', ({fields, answers, expectedErrors = {}}) => {
  expect(validateAnswers(fields, answers)).toEqual(expectedErrors);
});
