/**
 * Runs `task` and resolves whether or not it fails. Only for work that is
 * repeated later, or whose failure leaves nothing for the user to act on.
 */
export const runBestEffort = async task => {
  await Promise.allSettled([task()]);
};
