import documentsOperations from './documentsOperations';
import emergencyOperations from './emergencyOperations';
import feedOperations from './feedOperations';
import formsOperations from './formsOperations';
import supportOperations from './supportOperations';

/**
 * One kind of write that can wait for a connection.
 *
 * @typedef {object} QueueOperation
 * @property {string} type Persisted in entries, so a rename needs a migration.
 * @property {string} label Names the kind of write to the user.
 * @property {string} icon
 * @property {(client: object, entry: object) => Promise<any>} send Must build
 *   the same request from the same entry. `client` adds the Idempotency-Key.
 * @property {string[]} [invalidates] Resources to refetch once the server has
 *   accepted or refused an entry.
 * @property {boolean} [keepsLatestOnly] Whether a new entry replaces the
 *   record's unsent ones, as for a toggle.
 * @property {(context: {entry: object, result: any, queryClient: object,
 *   dispatch: Function}) => void} [onSent] Runs before the entry is removed.
 * @property {(entry: object) => {name: string, params: object}} [getEditRoute]
 *   Returns the screen on which a failed entry is edited.
 */

/** @type {QueueOperation[]} */
const OPERATIONS = [
  ...documentsOperations,
  ...emergencyOperations,
  ...feedOperations,
  ...formsOperations,
  ...supportOperations,
];

export const getQueueOperation = type => {
  const operation = OPERATIONS.find(candidate => candidate.type === type);
  if (!operation) {
    throw new Error(`queue operation type "${type}" is not defined`);
  }
  return operation;
};
