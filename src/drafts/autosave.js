import {AppState} from 'react-native';
import {auditTime, filter, merge, Observable, Subject} from 'rxjs';

const AUTOSAVE_INTERVAL_MS = 5_000;

// iOS reports only "inactive" before an app is closed from the app switcher.
const appSuspensions = new Observable(subscriber => {
  const listener = AppState.addEventListener('change', appState =>
    subscriber.next(appState),
  );
  return () => listener.remove();
}).pipe(filter(appState => appState !== 'active'));

/**
 * Calls `saveDraft` at most 5 seconds after a recorded change, and sooner if the
 * app leaves the foreground or `flushChanges` is called.
 */
export const startAutosave = saveDraft => {
  const changes = new Subject();
  let hasUnsavedChanges = false;

  const flushChanges = () => {
    if (hasUnsavedChanges && !subscription.closed) {
      hasUnsavedChanges = false;
      saveDraft();
    }
  };

  const subscription = merge(
    changes.pipe(auditTime(AUTOSAVE_INTERVAL_MS)),
    appSuspensions,
  ).subscribe(flushChanges);

  return {
    recordChange: () => {
      hasUnsavedChanges = true;
      changes.next();
    },
    flushChanges,
    stop: () => subscription.unsubscribe(),
  };
};
