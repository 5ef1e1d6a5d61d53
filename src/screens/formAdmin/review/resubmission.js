/**
 * Returns the keys of the answers that differ between the last two revisions.
 * Signatures are excluded, because every revision has new ones.
 */
export const listChangedKeys = ({revisions}) => {
  if (revisions.length < 2) {
    return [];
  }
  const [previous, latest] = revisions.slice(-2);
  return latest.form.fields
    .filter(({type}) => type !== 'signature')
    .map(({key}) => key)
    .filter(
      key =>
        JSON.stringify(previous.answers[key]) !==
        JSON.stringify(latest.answers[key]),
    );
};

/** Returns the comment with which the submission was last returned, if it was. */
export const findReturnComment = ({history}) =>
  history.findLast(({status}) => status === 'returned')?.comment;
