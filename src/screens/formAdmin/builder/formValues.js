import uuid from 'react-native-uuid';

/** reviewPolicy starts empty, because the admin must choose who reads the answers. */
export const createFormValues = () => ({
  id: uuid.v4(),
  title: '',
  description: '',
  fields: [],
  audience: 'members',
  groupIds: [],
  requiresSignature: false,
  open: true,
  reviewPolicy: null,
  reviewers: [],
});

/** Returns the values for editing an AdminForm. */
export const toFormValues = savedForm =>
  Object.fromEntries(
    Object.keys(createFormValues()).map(name => [name, savedForm[name]]),
  );

/** Returns the values of a new form that starts as a copy of `sourceForm`. */
export const copyFormValues = sourceForm => ({
  ...toFormValues(sourceForm),
  id: uuid.v4(),
  title: `${sourceForm.title} (copy)`,
  open: true,
});

export const hasSameContent = (values, otherValues) =>
  JSON.stringify({...values, id: null}) ===
  JSON.stringify({...otherValues, id: null});

export const toFormInput = ({reviewers, ...values}) => ({
  ...values,
  reviewerIds: reviewers.map(reviewer => reviewer.id),
});
