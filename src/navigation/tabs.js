/** The tabs in display order. Each name is also its label and route name. */
export const TABS = [
  {
    name: 'Feed',
    icon: 'newspaper-variant-outline',
    selectedIcon: 'newspaper-variant',
  },
  {
    name: 'Forms',
    icon: 'clipboard-text-outline',
    selectedIcon: 'clipboard-text',
    countLabel: 'returned',
  },
  {name: 'Liked', icon: 'heart-outline', selectedIcon: 'heart'},
  {
    name: 'Inbox',
    icon: 'bell-outline',
    selectedIcon: 'bell',
    countLabel: 'unread',
  },
  {
    name: 'More',
    icon: 'view-grid-outline',
    selectedIcon: 'view-grid',
    countLabel: 'not sent',
  },
];

export const isTabRoute = route => TABS.some(tab => tab.name === route.name);
