export default {
  email_taken:
    'Someone already has this email. Each person needs their own address.',
  group_not_found: 'This group has been deleted.',
  user_not_found: 'This account has been deleted.',
};
