import uuid from 'react-native-uuid';

/** reviewPolicy starts empty, because the admin must choose who reads the answers. */
export const createBlankFormValues = () => ({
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
export const getFormValues = savedForm =>
  Object.fromEntries(
    Object.keys(createBlankFormValues()).map(name => [name, savedForm[name]]),
  );

/** Returns the values of a new form that starts as a copy of `sourceForm`. */
export const copyFormValues = sourceForm => ({
  ...getFormValues(sourceForm),
  id: uuid.v4(),
  title: `${sourceForm.title} (copy)`,
  open: true,
});

export const hasSameContent = (values, otherValues) =>
  JSON.stringify({...values, id: null}) ===
  JSON.stringify({...otherValues, id: null});

export const createFormInput = ({reviewers, ...values}) => ({
  ...values,
  reviewerIds: reviewers.map(reviewer => reviewer.id),
});
