export const isActiveEmergency = (item, now) =>
  item.isEmergency && !item.endedAt && now < Date.parse(item.expiresAt);

const compareNewestFirst = (a, b) =>
  Date.parse(b.publishAt) - Date.parse(a.publishAt);

/**
 * Moves the pinned emergencies that have expired by now into time order. The
 * server does the same, but a cached feed must not depend on reaching it.
 */
export const arrangeFeed = ({pinnedItems, items}, now) => {
  const pinnedIds = new Set(pinnedItems.map(({id}) => id));
  const expiredItems = pinnedItems.filter(
    item => !isActiveEmergency(item, now),
  );
  // A page that was loaded after the expiry has its own copy of the item.
  const otherItems = items.filter(({id}) => !pinnedIds.has(id));

  return {
    pinnedItems: pinnedItems.filter(item => isActiveEmergency(item, now)),
    items: [...otherItems, ...expiredItems].sort(compareNewestFirst),
  };
};
