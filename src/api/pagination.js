/** Returns the items of every page that `fetchPage(cursor)` resolves with. */
export const fetchAllItems = async fetchPage => {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
};
