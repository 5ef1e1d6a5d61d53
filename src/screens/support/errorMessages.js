export default {
  approval_not_requested: 'This request has already been decided.',
  invalid_thread_member: 'Someone on this list is no longer an admin',
  own_approval_request: 'Another admin has to decide your request.',
  thread_not_found: 'This conversation is no longer available.',
  ticket_closed: 'This ticket has already been closed.',
  ticket_not_found: 'This ticket is no longer available.',
};
