import {carryOverDraft} from './carryOver';

const NIGHTS = {key: 'nights', label: 'Nights', type: 'number'};
const MODES = {
  key: 'modes',
  label: 'Travel by',
  type: 'multichoice',
  options: ['Bus', 'Ferry'],
};

const createDraft = (fields, answers, signature = null) => ({
  form: {fields},
  answers,
  signature,
});

test('answers follow their keys when fields are reordered', () => {
  const answers = {nights: '2', modes: ['Bus']};

  const {draft, changes} = carryOverDraft(
    createDraft([NIGHTS, MODES], answers),
    {fields: [MODES, NIGHTS]},
  );

  expect(draft.answers).toEqual(answers);
  expect(changes).toEqual([]);
});

test('an added field is reported', () => {
  const {changes} = carryOverDraft(createDraft([NIGHTS], {}), {
    fields: [NIGHTS, MODES],
  });

  expect(changes).toEqual(['New: Travel by']);
});

test('a removed field is reported with its answer', () => {
  const {draft, changes} = carryOverDraft(
    createDraft([NIGHTS], {nights: '2'}),
    {fields: []},
  );

  expect(draft.answers).toEqual({});
  expect(changes).toEqual(['Removed: Nights (your answer was “2”)']);
});

test('a removed option leaves the selection and is reported', () => {
  const {draft, changes} = carryOverDraft(
    createDraft([MODES], {modes: ['Bus', 'Ferry']}),
    {fields: [{...MODES, options: ['Bus']}]},
  );

  expect(draft.answers).toEqual({modes: ['Bus']});
  expect(changes).toEqual([
    'Changed: Travel by (your answer was “Bus, Ferry”)',
  ]);
});

test.each([
  ['number', '2', 'text', '2'],
  ['text', 'soon', 'date', null],
  ['choice', 'Bus', 'multichoice', ['Bus']],
  ['multichoice', ['Bus'], 'choice', 'Bus'],
  ['multichoice', ['Bus', 'Ferry'], 'choice', null],
])(
  'the %s answer %j in a field that became %s is %j',
  (oldType, answer, newType, expectedAnswer) => {
    const {draft} = carryOverDraft(
      createDraft([{...MODES, type: oldType}], {modes: answer}),
      {fields: [{...MODES, type: newType}]},
    );

    expect(draft.answers.modes).toEqual(expectedAnswer);
  },
);

test('signatures are not carried over', () => {
  const fields = [{key: 'escort', label: 'Escort', type: 'signature'}];
  const signature = {signedAt: '2027-01-08T17:30:00Z'};

  const {draft, changes} = carryOverDraft(
    createDraft(fields, {escort: signature}, signature),
    {fields},
  );

  expect(draft).toMatchObject({answers: {escort: null}, signature: null});
  expect(changes).toEqual(['Signatures were cleared']);
});
