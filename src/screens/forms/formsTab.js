/** Closes the stack's screens and shows one list of the Forms tab. */
export const openFormsTab = (navigation, tab) =>
  navigation.popTo('Tabs', {screen: 'Forms', params: {tab}});
