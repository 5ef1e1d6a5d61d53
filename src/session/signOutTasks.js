import {removeAllDownloads} from '../files/downloads';

/**
 * Each task removes something that the next person who uses the phone must not
 * see. Drafts and queue entries stay, under their user's storage keys.
 *
 * @type {Array<(services: object, userId: string) => Promise<unknown>>}
 */
export const SIGN_OUT_TASKS = [
  ({systemNotifications}) => systemNotifications.cancelAllNotifications(),
  ({files}) => files.removeTemporaryFiles(),
  ({files}, userId) => files.removePath(files.getCacheDirectory(userId)),
  ({files}, userId) => removeAllDownloads(files, userId),
];
