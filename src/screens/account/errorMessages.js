export default {
  invalid_code:
    'That code is wrong or has expired. Check it, or ask for a new one.',
  account_suspended:
    'This account is suspended. Please contact the band office.',
  bootstrap_restricted:
    'Riverpost is still being set up. Please try again later.',
  mail_unavailable:
    'We couldn’t send the email. Please try again in a few minutes.',
};
