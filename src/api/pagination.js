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

/** Returns the `data` of a paged query with `item` as its first item, and nowhere else. */
export const prependItem = (
  item,
  data = {pages: [{items: [], nextCursor: null}], pageParams: [null]},
) => {
  const [firstPage, ...laterPages] = data.pages.map(page => ({
    ...page,
    items: page.items.filter(({id}) => id !== item.id),
  }));
  const items = [item, ...firstPage.items];
  return {...data, pages: [{...firstPage, items}, ...laterPages]};
};
