import {Subject, Subscription} from 'rxjs';
import {subscribeToResume} from '../runtime/appLifecycle';
import {getBackoffDelayMs} from '../utils/backoff';

const MAX_RETRY_DELAY_MS = 300_000;

/**
 * Runs the tasks that `listTasks(state)` derives from the store, one at a time.
 * Each has a unique `key`, and `runTask(task, {signal, onProgress})` must change
 * the state so that it is no longer listed. `signal` aborts when something else
 * does so. A failed task runs again on reconnect, on foreground and, if its
 * error is retryable, after a backoff delay.
 */
export const createTaskRunner = ({store, listTasks, runTask}) => {
  const taskStates = new Map();
  const stateChanges = new Subject();
  const lifetime = new Subscription();
  let activeRun = null;
  let failureCount = 0;
  let retryTimer;

  const setTaskState = (key, taskState) => {
    if (taskState) {
      taskStates.set(key, taskState);
    } else {
      taskStates.delete(key);
    }
    stateChanges.next();
  };

  const retryFailedTasks = shouldRetry => {
    for (const [key, {error}] of taskStates) {
      if (error && shouldRetry({key, error})) {
        setTaskState(key, undefined);
      }
    }
    startNextTask();
  };

  const scheduleRetry = () => {
    failureCount += 1;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(
      () => retryFailedTasks(({error}) => error.isRetryable),
      getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS),
    );
  };

  const executeTask = async task => {
    const controller = new AbortController();
    const {signal} = controller;
    const onProgress = progress => {
      // axios throttles its progress events, so one can follow the response.
      if (activeRun?.controller === controller) {
        setTaskState(task.key, {progress});
      }
    };
    activeRun = {key: task.key, controller};
    onProgress(0);
    try {
      await runTask(task, {signal, onProgress});
      failureCount = 0;
      setTaskState(task.key, undefined);
    } catch (error) {
      setTaskState(task.key, signal.aborted ? undefined : {error});
      if (error.isRetryable && !signal.aborted) {
        scheduleRetry();
      }
    }
    activeRun = null;
    startNextTask();
  };

  const startNextTask = () => {
    const tasks = lifetime.closed ? [] : listTasks(store.getState());
    if (!activeRun) {
      const nextTask = tasks.find(({key}) => !taskStates.has(key));
      if (nextTask) {
        executeTask(nextTask);
      }
    } else if (!tasks.some(({key}) => key === activeRun.key)) {
      activeRun.controller.abort();
    }
  };

  return {
    /** Runs tasks until the returned subscription is closed. */
    start: () => {
      lifetime.add(store.subscribe(startNextTask));
      lifetime.add(subscribeToResume(() => retryFailedTasks(() => true)));
      lifetime.add(() => {
        clearTimeout(retryTimer);
        activeRun?.controller.abort();
      });
      startNextTask();
      return lifetime;
    },

    /** @returns {{progress: number} | {error: Error} | undefined} */
    getTaskState: key => taskStates.get(key),

    retryTask: taskKey => retryFailedTasks(({key}) => key === taskKey),

    subscribe: listener => {
      const subscription = stateChanges.subscribe(listener);
      return () => subscription.unsubscribe();
    },
  };
};
