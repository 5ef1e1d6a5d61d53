export default {
  email_taken:
    'Someone already has this email. Each person needs their own address.',
  group_in_use:
    'Posts or forms are shared with this group. Change who can see them before you delete it.',
  group_name_taken: 'There is already a group with this name.',
  group_not_found: 'This group has been deleted.',
  user_not_found: 'This account has been deleted.',
};
