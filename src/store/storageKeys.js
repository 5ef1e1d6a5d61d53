/** Returns the key of a value that everyone who uses this phone shares. */
export const getDeviceStorageKey = name => `riverpost/device/${name}`;

/** Returns the key of a value that belongs to `userId` (null for a visitor). */
export const getUserStorageKey = (userId, name) =>
  `riverpost/users/${userId ?? 'visitor'}/${name}`;
