import {postFile} from './files';

/** The server reads and writes up to 50,000 rows before it responds. */
const IMPORT_STALL_TIMEOUT_MS = 60_000;

/** @returns {Promise<import('./schema').components['schemas']['RosterReport']>} */
export const importRoster = (client, part, {dryRun, onProgress}) =>
  postFile(client, '/admin/users/import', part, {
    params: {dryRun},
    onProgress,
    stallTimeoutMs: IMPORT_STALL_TIMEOUT_MS,
  });
