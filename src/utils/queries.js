const ACCESS_ERROR_STATUSES = [401, 403, 404];

/** Reports whether error means that cached data may no longer be shown. */
export const isAccessError = error =>
  ACCESS_ERROR_STATUSES.includes(error?.status);

/** Returns the items of all loaded pages of an infinite query's data. */
export const flattenPages = data =>
  data?.pages.flatMap(page => page.items) ?? [];

export const hasDisplayableData = query =>
  !isAccessError(query.error) && query.data !== undefined;
