export default {
  already_submitted:
    'This form was already sent from another phone. To send these answers as well, tap Edit and submit again.',
  form_closed: 'This form has closed and no longer takes submissions.',
  form_not_found: 'This form is no longer available to you.',
  signature_reused: 'Please sign again',
};
