import {PLATE_FIELD, TRAVEL_FIELD} from '../../../../dev/testing/adminForms';
import {validateFieldDefinition} from './fieldRules';

test('a complete field has no errors', () => {
  expect(validateFieldDefinition(PLATE_FIELD, [TRAVEL_FIELD])).toEqual({});
});

test.each([
  ['a blank label', {label: ''}, 'label'],
  ['a label of 301 characters', {label: 'a'.repeat(301)}, 'label'],
  ['help text of 501 characters', {helpText: 'a'.repeat(501)}, 'helpText'],
  ['no options', {options: []}, 'options'],
  ['equal options', {options: ['Bus', 'Bus']}, 'options'],
  ['an option of 121 characters', {options: ['a'.repeat(121)]}, 'options'],
  ['a maxLength of 0', {maxLength: 0}, 'maxLength'],
  ['a maxLength of 10,001', {maxLength: 10001}, 'maxLength'],
  [
    'a condition on a removed option',
    {showIf: {key: 'travel', value: 'Ferry'}},
    'showIf',
  ],
  [
    'a condition on a later field',
    {showIf: {key: 'escort', value: true}},
    'showIf',
  ],
])('a field with %s is invalid', (_, overrides, expectedProperty) => {
  const errors = validateFieldDefinition({...PLATE_FIELD, ...overrides}, [
    TRAVEL_FIELD,
  ]);

  expect(Object.keys(errors)).toEqual([expectedProperty]);
});

test('a condition can test for an unchecked checkbox', () => {
  const checkbox = {key: 'escort', label: 'Escort', type: 'checkbox'};
  const field = {...PLATE_FIELD, showIf: {key: 'escort', value: false}};

  expect(validateFieldDefinition(field, [checkbox])).toEqual({});
});
