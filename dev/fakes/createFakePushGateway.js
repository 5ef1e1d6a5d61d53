import uuid from 'react-native-uuid';
import {Subject} from 'rxjs';

/** An in-memory PushGateway that records registrations and lets a test emit events. */
const createFakePushGateway = () => {
  const registrations = new Map();
  const pushes = new Subject();
  const liveEvents = new Subject();

  return {
    register: (token, platform, topics) => {
      registrations.set(token, {token, platform, topics});
    },
    unregister: token => {
      registrations.delete(token);
    },
    onMessage: handler => pushes.subscribe(handler),
    onLiveEvent: handler => liveEvents.subscribe(handler),

    listRegistrations: () => [...registrations.values()],
    /** `push` needs only `title`, `body` and `route`. */
    emitMessage: push =>
      pushes.next({
        id: uuid.v4(),
        kind: 'news',
        isEmergency: false,
        createdAt: new Date().toISOString(),
        ...push,
      }),
    emitLiveEvent: event => liveEvents.next(event),
  };
};

export default createFakePushGateway;
