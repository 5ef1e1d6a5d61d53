const STORE_KEY = 'device-state';

const INITIAL_STATE = {
  isOnline: true,
  permissions: {
    calendar: 'undetermined',
    camera: 'undetermined',
    notifications: 'undetermined',
  },
  permissionRequests: [],
  calendarEvents: [],
  notifications: [],
  openedUrls: [],
  printJobs: [],
  shares: [],
};

/**
 * The observable state of the fake operating system. Permissions, calendar
 * events and notifications are saved in `store`, as they outlive the app.
 */
const createDeviceState = store => {
  const listeners = new Set();
  const promptResponses = {};
  let state = {...INITIAL_STATE, ...store.get(STORE_KEY)};

  const updateState = changes => {
    state = {...state, ...changes};
    const {permissions, calendarEvents, notifications} = state;
    store.set(STORE_KEY, {permissions, calendarEvents, notifications});
    listeners.forEach(listener => listener());
  };

  const appendRecord = (listName, record) =>
    updateState({[listName]: [...state[listName], record]});

  const removeRecord = (listName, id) =>
    updateState({
      [listName]: state[listName].filter(record => record.id !== id),
    });

  const setPermission = (name, status) =>
    updateState({permissions: {...state.permissions, [name]: status}});

  // The system prompts only while the permission is undetermined.
  const requestPermission = name => {
    if (state.permissions[name] === 'undetermined') {
      appendRecord('permissionRequests', name);
      setPermission(name, promptResponses[name] ?? 'granted');
    }
    return state.permissions[name];
  };

  return {
    getState: () => state,
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    updateState,
    appendRecord,
    removeRecord,
    findRecord: (listName, id) =>
      state[listName].find(record => record.id === id),
    setPermission,
    setPromptResponse: (name, status) => {
      promptResponses[name] = status;
    },
    requestPermission,
  };
};

export default createDeviceState;
