export const CATEGORIES = [
  {
    value: 'news',
    label: 'News',
    pluralLabel: 'News',
    icon: 'newspaper',
    tone: 'info',
  },
  {
    value: 'event',
    label: 'Event',
    pluralLabel: 'Events',
    icon: 'calendar',
    tone: 'purple',
  },
  {
    value: 'job',
    label: 'Job',
    pluralLabel: 'Jobs',
    icon: 'briefcase',
    tone: 'success',
  },
  {
    value: 'document',
    label: 'Document',
    pluralLabel: 'Documents',
    icon: 'file-document',
    tone: 'teal',
  },
  {
    value: 'form',
    label: 'Form',
    pluralLabel: 'Forms',
    icon: 'clipboard-text',
    tone: 'warning',
  },
  {
    value: 'press',
    label: 'Press release',
    pluralLabel: 'Press releases',
    icon: 'bullhorn',
    tone: 'neutral',
  },
];

// An installed app can be older than the server that it talks to.
const UNKNOWN_CATEGORY = {
  label: 'Post',
  pluralLabel: 'Posts',
  icon: 'newspaper',
  tone: 'neutral',
};

export const getCategory = value =>
  CATEGORIES.find(category => category.value === value) ?? UNKNOWN_CATEGORY;
