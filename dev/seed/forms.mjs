const TRAVEL_FIELDS = [
  {key: 'date', label: 'Appointment date', type: 'date', required: true},
  {key: 'clinic', label: 'Clinic or hospital', type: 'text', required: true},
  {key: 'nights', label: 'Nights away', type: 'number', required: true},
  {
    key: 'travelMode',
    label: 'How will you travel?',
    type: 'choice',
    required: true,
    options: ['Medical van', 'My own vehicle', 'Bus'],
  },
  {
    key: 'plate',
    label: 'Licence plate',
    type: 'text',
    required: true,
    maxLength: 8,
    showIf: {key: 'travelMode', value: 'My own vehicle'},
  },
  {
    key: 'supports',
    label: 'What else do you need?',
    type: 'multichoice',
    options: ['Hotel', 'Meals', 'Wheelchair'],
  },
  {
    key: 'letter',
    label: 'Appointment letter',
    type: 'file',
    helpText: 'A photo of the letter is fine.',
  },
  {key: 'hasEscort', label: 'Someone is travelling with me', type: 'checkbox'},
  {
    key: 'escortSignature',
    label: 'Escort’s signature',
    type: 'signature',
    showIf: {key: 'hasEscort', value: true},
  },
];

const ADDRESS_FIELD = {
  key: 'address',
  label: 'House number and road',
  type: 'text',
  required: true,
};

const REPAIR_FIELDS = [
  ADDRESS_FIELD,
  {
    key: 'problem',
    label: 'What needs fixing?',
    type: 'longtext',
    required: true,
  },
  {key: 'photo', label: 'Photo of the problem', type: 'file'},
  {key: 'isUrgent', label: 'We have no heat or no water', type: 'checkbox'},
];

const FIREWOOD_FIELDS = [
  ADDRESS_FIELD,
  {key: 'needsStacking', label: 'Please stack it for me', type: 'checkbox'},
];

const FEEDBACK_FIELDS = [
  {
    key: 'rating',
    label: 'How was your visit?',
    type: 'choice',
    required: true,
    options: ['Good', 'Fair', 'Poor'],
  },
  {key: 'comments', label: 'What could we do better?', type: 'longtext'},
];

export const seedForms = async ({accounts: {clerk}, groups}) => {
  const createForm = form =>
    clerk.post('/admin/forms', {
      audience: 'members',
      reviewPolicy: 'all_admins',
      ...form,
    });

  return {
    travel: await createForm({
      title: 'Medical travel request',
      description: 'Send this at least five days before your appointment.',
      fields: TRAVEL_FIELDS,
      requiresSignature: true,
      reviewPolicy: 'chosen_admins',
      reviewerIds: [clerk.user.id],
    }),
    repair: await createForm({
      title: 'Home repair request',
      description: 'Housing calls you back within two working days.',
      fields: REPAIR_FIELDS,
    }),
    firewood: await createForm({
      title: 'Firewood delivery',
      description: 'One free cord for each Elder’s home.',
      fields: FIREWOOD_FIELDS,
      audience: 'groups',
      groupIds: [groups.elders.id],
    }),
    feedback: await createForm({
      title: 'Clinic feedback',
      description: 'Two questions about your last visit.',
      fields: FEEDBACK_FIELDS,
    }),
  };
};
