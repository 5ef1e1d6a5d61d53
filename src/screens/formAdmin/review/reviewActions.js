export const ACCEPT_ACTION = {
  status: 'accepted',
  title: 'Accept this submission?',
  commentLabel: 'Comment (optional)',
  help: 'The member is notified. Accepting can’t be undone.',
  buttonLabel: 'Accept submission',
  outcome: 'accepted',
};

export const RETURN_ACTION = {
  status: 'returned',
  title: 'Return for changes',
  commentLabel: 'What needs to change?',
  help: 'The member sees this, and can edit the form and send it again.',
  requiredMessage: 'Say what needs to change',
  buttonLabel: 'Return submission',
  outcome: 'returned',
};

export const COMMENT_ACTION = {
  title: 'Add a comment',
  commentLabel: 'Comment',
  help: 'The member sees this. The status stays the same.',
  requiredMessage: 'Enter a comment',
  buttonLabel: 'Send comment',
};
