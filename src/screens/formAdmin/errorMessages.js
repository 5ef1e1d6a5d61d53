export default {
  form_changed:
    'Someone else has just changed this form. Check it and try again.',
  invalid_reviewer: 'Someone on this list is no longer an admin',
  invalid_submission_status:
    'This submission was updated in the meantime. This is how it stands now.',
  reviewer_required: 'Only a reviewer of this form can change who reviews it.',
};
