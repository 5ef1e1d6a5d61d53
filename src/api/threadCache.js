export const TICKET_LIST_KEY = ['tickets', 'own'];

export const getTicketKey = ticketId => ['tickets', 'detail', ticketId];

export const getAdminThreadKey = threadId => [
  'adminThreads',
  'detail',
  threadId,
];

/** Applies `updatePage(page, index)` to the cached pages of `queryKey`, if there are any. */
export const updatePages = (queryClient, queryKey, updatePage) =>
  queryClient.setQueryData(
    queryKey,
    data => data && {...data, pages: data.pages.map(updatePage)},
  );

/** Puts `item` first in a cached newest-first list, unless a refetch already has. */
export const prependCachedItem = (queryClient, queryKey, item) =>
  updatePages(queryClient, queryKey, (page, index) =>
    index > 0 || page.items.some(({id}) => id === item.id)
      ? page
      : {...page, items: [item, ...page.items]},
  );

export const removeOlderPages = (queryClient, queryKey) => {
  const {data, dataUpdatedAt} = queryClient.getQueryState(queryKey) ?? {};
  if (data?.pages.length > 1) {
    queryClient.setQueryData(
      queryKey,
      {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)},
      {updatedAt: dataUpdatedAt},
    );
  }
};
