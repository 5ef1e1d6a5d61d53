// The shortest interval that either platform accepts.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Periodic work while the app is not open, over background-fetch. */
const createBackgroundFetchService = backgroundFetch => {
  const finishTask = taskId => backgroundFetch.finish(taskId);

  /** Schedules `task`, unless the user has turned background refresh off. */
  const registerTask = async task => {
    // The system throttles an app that leaves a task unfinished.
    const runTask = async taskId => {
      try {
        await task();
      } finally {
        finishTask(taskId);
      }
    };

    // Android starts this task after the app's process has ended, so it must
    // be registered before the first `await`.
    backgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );

    if ((await backgroundFetch.status()) !== backgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await backgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: backgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      runTask,
      finishTask,
    );
  };

  return {registerTask};
};

export default createBackgroundFetchService;
