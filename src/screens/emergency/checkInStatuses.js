/** `label` describes one person, and `pluralLabel` a list or a count. */
export const CHECK_IN_STATUSES = {
  need_help: {
    label: 'Needs help',
    pluralLabel: 'Need help',
    icon: 'hand-front-right',
    tone: 'danger',
  },
  no_answer: {
    label: 'No answer',
    pluralLabel: 'No answer',
    icon: 'clock-outline',
    tone: 'warning',
  },
  safe: {
    label: 'Safe',
    pluralLabel: 'Safe',
    icon: 'check-circle',
    tone: 'success',
  },
};
