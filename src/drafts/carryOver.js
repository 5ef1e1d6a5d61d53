import {formatAnswer} from '../forms/answerText';
import {isAnswered} from '../forms/answerValidation';

const TYPED_TYPES = ['text', 'longtext', 'number'];
const CHOICE_TYPES = ['choice', 'multichoice'];

const findField = (form, key) => form.fields.find(field => field.key === key);

/** Returns as much of `answer` as `newField` can hold, or null. */
const convertAnswer = (oldField, newField, answer) => {
  const areBothIn = types =>
    types.includes(oldField.type) && types.includes(newField.type);

  // A signature applies only to the version that was signed.
  if (!isAnswered(oldField, answer) || newField.type === 'signature') {
    return null;
  }
  if (areBothIn(CHOICE_TYPES)) {
    const selection = [answer]
      .flat()
      .filter(option => newField.options.includes(option));
    if (newField.type === 'multichoice') {
      return selection;
    }
    return selection.length === 1 ? selection[0] : null;
  }
  return oldField.type === newField.type || areBothIn(TYPED_TYPES)
    ? answer
    : null;
};

const getAnswerText = (field, answer) =>
  field && isAnswered(field, answer) && field.type !== 'signature'
    ? formatAnswer(field, answer)
    : '';

const describeChange = (oldField, oldDraft, newDraft) => {
  const {key} = oldField;
  const newField = findField(newDraft.form, key);
  if (JSON.stringify(oldField) === JSON.stringify(newField)) {
    return null;
  }
  const change = newField
    ? `Changed: ${newField.label}`
    : `Removed: ${oldField.label}`;
  const oldText = getAnswerText(oldField, oldDraft.answers[key]);
  return oldText === getAnswerText(newField, newDraft.answers[key])
    ? change
    : `${change} (your answer was “${oldText}”)`;
};

const isSigned = ({answers, signature}) =>
  [signature, ...Object.values(answers)].some(value => value?.signedAt);

/**
 * Moves the answers of `draft`, by key, to the later version `form`.
 *
 * @returns {{draft: object, changes: string[]}} `changes` are for the member.
 */
export const carryOverDraft = (draft, form) => {
  const answers = {};
  const additions = [];
  for (const field of form.fields) {
    const oldField = findField(draft.form, field.key);
    if (oldField) {
      answers[field.key] = convertAnswer(
        oldField,
        field,
        draft.answers[field.key],
      );
    } else {
      additions.push(`New: ${field.label}`);
    }
  }
  const newDraft = {...draft, form, answers, signature: null};

  return {
    draft: newDraft,
    changes: [
      draft.form.description !== form.description &&
        'Changed: the instructions',
      ...additions,
      ...draft.form.fields.map(field => describeChange(field, draft, newDraft)),
      form.requiresSignature &&
        !draft.form.requiresSignature &&
        'New: Signature',
      isSigned(draft) && 'Signatures were cleared',
    ].filter(Boolean),
  };
};
