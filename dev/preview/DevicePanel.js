import {useSyncExternalStore} from 'react';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'];

const listRecordedCalls = state => [
  ...state.calendarEvents.map(
    event => `Calendar: ${event.title}, ${event.startDate}`,
  ),
  ...state.printJobs.map(job => `Print: ${job.name}`),
  ...state.shares.map(share => `Share: ${share.name ?? share.text}`),
  ...state.openedUrls.map(url => `Open: ${url}`),
];

const DevicePanel = ({controls}) => {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);

  return (
    <>
      <section>
        <h2>Phone</h2>
        <label>
          Airplane mode
          <input
            type="checkbox"
            checked={!state.isOnline}
            onChange={event => controls.setOnline(!event.target.checked)}
          />
        </label>
        {Object.entries(state.permissions).map(([name, status]) => (
          <label key={name}>
            Permission for {name}
            <select
              value={status}
              onChange={event =>
                controls.setPermission(name, event.target.value)
              }>
              {PERMISSION_STATUSES.map(option => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
        ))}
        <button onClick={() => controls.runBackgroundFetch()}>
          Run background fetch
        </button>
      </section>
      <section>
        <h2>Notification tray</h2>
        {state.notifications.map(({id, title, body}) => (
          <button key={id} onClick={() => controls.pressNotification(id)}>
            <b>{title}</b> {body}
          </button>
        ))}
      </section>
      <section>
        <h2>Calendar, print and share calls</h2>
        <ul>
          {listRecordedCalls(state).map((description, index) => (
            <li key={index}>{description}</li>
          ))}
        </ul>
      </section>
    </>
  );
};

export default DevicePanel;
