export default {
  check_in_not_requested: 'This alert no longer asks people to check in.',
  check_in_reminded_recently:
    'A reminder went out in the last 5 minutes. Give people a moment to answer.',
  check_in_superseded:
    'The band office already has a newer answer for you. If things have changed, answer again.',
  emergency_ended: 'This alert has already ended with an all-clear.',
  emergency_not_active: 'This alert is no longer active.',
  extension_too_long: 'Choose a time within the next year',
  not_after_expiry: 'Choose a time after the alert expires',
};
