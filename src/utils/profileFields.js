import {requireText} from './validation';

const MIN_PHONE_DIGIT_COUNT = 7;

// Props for FormTextField, shared by every form that edits a person's details.

export const EMAIL_FIELD_PROPS = {
  name: 'email',
  label: 'Email',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  rules: {
    validate: email =>
      /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email.trim()) ||
      'Enter an email address, like you@example.org',
  },
};

export const NAME_FIELD_PROPS = {
  name: 'displayName',
  label: 'Name',
  maxLength: 100,
  autoCapitalize: 'words',
  autoCorrect: false,
  rules: requireText('Enter a name'),
};

export const PHONE_FIELD_PROPS = {
  name: 'phone',
  label: 'Phone number',
  inputMode: 'tel',
  rules: {
    validate: phone =>
      phone.trim() === '' ||
      phone.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT ||
      'Enter a phone number, like 250-555-0142',
  },
};
