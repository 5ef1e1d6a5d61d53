import {findReturnComment, listChangedKeys} from './resubmission';

const FORM = {
  fields: [
    {key: 'nights', type: 'number'},
    {key: 'supports', type: 'multichoice'},
    {key: 'witness', type: 'signature'},
  ],
};

test.each([
  ['a first revision', [{nights: 2}], []],
  ['an edited answer', [{nights: 2}, {nights: 3}], ['nights']],
  ['an added answer', [{}, {nights: 3}], ['nights']],
  ['a removed answer', [{nights: 2}, {}], ['nights']],
  ['an equal selection', [{supports: ['Hotel']}, {supports: ['Hotel']}], []],
  ['a new signature', [{witness: '/files/1'}, {witness: '/files/2'}], []],
  ['an earlier edit', [{nights: 2}, {nights: 3}, {nights: 3}], []],
])('the changed keys of %s', (_, answersByRevision, expectedKeys) => {
  const revisions = answersByRevision.map(answers => ({form: FORM, answers}));

  expect(listChangedKeys({revisions})).toEqual(expectedKeys);
});

test('the return comment is that of the latest return', () => {
  const history = [
    {status: 'returned', comment: 'Add your letter.'},
    {status: 'returned', comment: 'The letter is blurry.'},
    {comment: 'Call us if you need help.'},
  ];

  expect(findReturnComment({history})).toBe('The letter is blurry.');
});
