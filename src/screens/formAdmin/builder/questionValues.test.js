import {
  NIGHTS_FIELD,
  PLATE_FIELD,
  TRAVEL_FIELD,
} from '../../../../dev/testing/adminForms';
import {validateFieldDefinition} from './fieldRules';
import {convertToField, createQuestionValues} from './questionValues';

test.each([
  TRAVEL_FIELD,
  NIGHTS_FIELD,
  {...PLATE_FIELD, helpText: 'As on the car', maxLength: 8},
])('an unedited $type field is unchanged', field => {
  expect(convertToField(createQuestionValues(field))).toEqual(field);
});

test('a field loses the properties of its previous type', () => {
  const field = convertToField({
    ...createQuestionValues(TRAVEL_FIELD),
    maxLength: '8',
    type: 'date',
  });

  expect(field).toMatchObject({options: undefined, maxLength: undefined});
});

test('blank options are omitted', () => {
  const options = [{label: ' Bus '}, {label: ' '}];

  expect(
    convertToField({...createQuestionValues(TRAVEL_FIELD), options}).options,
  ).toEqual(['Bus']);
});

test('a character limit that is not a whole number stays invalid in JSON', () => {
  const field = convertToField({
    ...createQuestionValues(PLATE_FIELD),
    maxLength: '1.5',
  });

  expect(
    validateFieldDefinition(JSON.parse(JSON.stringify(field)), [TRAVEL_FIELD]),
  ).toHaveProperty('maxLength');
});
