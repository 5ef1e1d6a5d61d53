/** Returns a deep copy of `value` as it would be read back from storage. */
export const cloneAsJson = value =>
  value === undefined ? undefined : JSON.parse(JSON.stringify(value));
