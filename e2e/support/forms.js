import {randomUUID} from 'node:crypto';
import {createSignatureFile} from '../../dev/seed/sampleFiles';

export const TRAVEL_FIELDS = [
  {
    key: 'appointmentDate',
    label: 'Appointment date',
    type: 'date',
    required: true,
  },
  {key: 'nights', label: 'Nights away', type: 'number', required: true},
  {
    key: 'travelMode',
    label: 'How will you travel?',
    type: 'choice',
    required: true,
    options: ['Medical van', 'My own vehicle'],
  },
];

export const TRAVEL_ANSWERS = {
  appointmentDate: '2027-03-01',
  nights: '2',
  travelMode: 'Medical van',
};

/** TRAVEL_FIELDS and an optional field of each other type, so TRAVEL_ANSWERS is valid for both. */
export const ALL_TYPE_FIELDS = [
  ...TRAVEL_FIELDS,
  {
    key: 'licensePlate',
    label: 'License plate',
    type: 'text',
    required: false,
    maxLength: 8,
    showIf: {key: 'travelMode', value: 'My own vehicle'},
  },
  {
    key: 'supports',
    label: 'What do you need?',
    type: 'multichoice',
    required: false,
    options: ['Hotel', 'Meals', 'Wheelchair'],
  },
  {
    key: 'letter',
    label: 'Appointment letter',
    type: 'file',
    required: false,
    helpText: 'A photo of the letter is fine.',
  },
  {
    key: 'notes',
    label: 'Anything else we should know?',
    type: 'longtext',
    required: false,
  },
  {
    key: 'hasEscort',
    label: 'Someone is travelling with me',
    type: 'checkbox',
    required: false,
  },
  {
    key: 'escortSignature',
    label: 'Escort’s signature',
    type: 'signature',
    required: false,
    showIf: {key: 'hasEscort', value: true},
  },
];

export const createForm = (admin, overrides = {}) =>
  admin.post('/admin/forms', {
    title: 'Medical travel request',
    description: 'Ask for help with travel to a medical appointment.',
    fields: TRAVEL_FIELDS,
    audience: 'members',
    reviewPolicy: 'all_admins',
    ...overrides,
  });

export const updateForm = (admin, form, changes) => {
  const {title, description, fields, audience, groupIds, requiresSignature} =
    form;
  return admin.put(`/admin/forms/${form.id}`, {
    title,
    description,
    fields,
    audience,
    groupIds,
    requiresSignature,
    ...changes,
  });
};

export const saveDraft = (member, form, answers, {id = randomUUID()} = {}) =>
  member.put(`/submissions/${id}`, {
    formId: form.id,
    formVersion: form.version,
    answers,
  });

/** Signs if the form requires it. Pass the id of a returned submission to resubmit it. */
export const submitForm = async (
  member,
  form,
  answers = TRAVEL_ANSWERS,
  {id = randomUUID()} = {},
) => {
  const signature = form.requiresSignature
    ? await member.upload(await createSignatureFile())
    : undefined;
  return member.post(`/submissions/${id}/submit`, {
    formId: form.id,
    formVersion: form.version,
    answers,
    signaturePath: signature?.path,
  });
};

export const reviewSubmission = (admin, submission, review) =>
  admin.patch(`/admin/submissions/${submission.id}`, review);
