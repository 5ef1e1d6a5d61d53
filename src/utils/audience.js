export const AUDIENCE_LABELS = {
  public: 'Public',
  members: 'All members',
  groups: 'Groups',
};

/** Returns "Public", "All members" or the group names. `groups` is undefined while it loads. */
export const formatAudience = ({audience, groupIds}, groups = []) => {
  const groupNames = groups
    .filter(group => audience === 'groups' && groupIds.includes(group.id))
    .map(group => group.name);
  return groupNames.join(', ') || AUDIENCE_LABELS[audience];
};
