export default {
  document_already_answered:
    'This document already has your answer, maybe from another phone.',
  document_reminder_too_soon:
    'A reminder went out less than an hour ago. Try again later.',
  document_replaced:
    'This version was replaced before your answer arrived. Please answer the corrected version.',
  invalid_recipient:
    'A person or group that you chose was suspended or removed',
  no_open_document_requests: 'There is nobody left to remind.',
  no_recipients: 'There is nobody to send this to. Choose other recipients.',
};
