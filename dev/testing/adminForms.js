export const TRAVEL_FIELD = {
  key: 'travel',
  label: 'How will you travel?',
  type: 'choice',
  required: true,
  options: ['Bus', 'Car'],
};

export const PLATE_FIELD = {
  key: 'plate',
  label: 'License plate',
  type: 'text',
  required: false,
  showIf: {key: 'travel', value: 'Car'},
};

export const NIGHTS_FIELD = {
  key: 'nights',
  label: 'Nights away',
  type: 'number',
  required: false,
};

export const createTestAdminForm = overrides => ({
  id: 'form-1',
  version: 1,
  title: 'Medical travel',
  description: '',
  fields: [TRAVEL_FIELD, PLATE_FIELD, NIGHTS_FIELD],
  requiresSignature: false,
  audience: 'members',
  groupIds: [],
  open: true,
  reviewPolicy: 'all_admins',
  reviewers: [],
  isReviewer: true,
  canChangeReviewers: true,
  updatedAt: '2027-01-04T17:00:00Z',
  ...overrides,
});

/** Returns an object that serves as both a Submission and its SubmissionSummary. */
export const createTestSubmissionForReview = (referenceNumber, overrides) => {
  const form = createTestAdminForm();
  const answers = {travel: 'Bus'};
  const submittedAt = new Date(
    Date.UTC(2027, 0, 5, 0, referenceNumber),
  ).toISOString();
  return {
    id: `submission-${referenceNumber}`,
    referenceNumber,
    status: 'submitted',
    userName: 'Mary Joe',
    formId: form.id,
    formTitle: form.title,
    form,
    answers,
    files: [],
    submittedAt,
    revisionNumber: 1,
    revisions: [
      {number: 1, form, answers, fieldSignatures: {}, receivedAt: submittedAt},
    ],
    history: [
      {id: 1, status: 'submitted', revisionNumber: 1, createdAt: submittedAt},
    ],
    ...overrides,
  };
};
