const TASK_ID = 'react-native-background-fetch';
const STATUS_AVAILABLE = 2;

/** Fake of react-native-background-fetch, and the control that runs a task. */
export const createFakeBackgroundFetch = ({platform}) => {
  const runningTaskIds = new Set();
  const callbacks = {};

  const backgroundFetch = {
    NETWORK_TYPE_ANY: 1,
    STATUS_AVAILABLE,
    status: async () => STATUS_AVAILABLE,
    configure: async (config, onEvent) => {
      callbacks.onEvent = onEvent;
      return STATUS_AVAILABLE;
    },
    registerHeadlessTask: headlessTask => {
      callbacks.headlessTask = headlessTask;
    },
    finish: taskId => {
      runningTaskIds.delete(taskId);
    },
  };

  // Android runs the headless task, as it does after the app has been closed.
  const runBackgroundFetch = async () => {
    runningTaskIds.add(TASK_ID);
    await (platform === 'android'
      ? callbacks.headlessTask({taskId: TASK_ID, timeout: false})
      : callbacks.onEvent(TASK_ID));
    if (runningTaskIds.has(TASK_ID)) {
      throw new Error(`finish was not called for taskId "${TASK_ID}"`);
    }
  };

  return {backgroundFetch, runBackgroundFetch};
};
