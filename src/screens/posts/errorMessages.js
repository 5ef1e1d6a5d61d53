export default {
  community_not_set_up: 'Set up your community in Admin before you publish.',
  event_ends_before_start: 'The end must be after the start',
  expires_before_publishing: 'Choose a time after the post goes out',
  invalid_item_status:
    'This post was published or archived in the meantime. Check it in Posts.',
  item_changed:
    'Someone changed this post after you opened it. Load the latest version at the top, or save again to replace it.',
  item_exists: 'This post was already saved. You can find it in Posts.',
  not_in_future: 'Choose a time in the future',
};
