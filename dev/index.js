import registerApp from '../src/registerApp';
import createNativeServices from '../src/services/createNativeServices';

// The iOS simulator shares the host's loopback interface. On Android,
// `adb reverse tcp:8080 tcp:8080` forwards the port.
const DEV_SERVER_URL = 'http://127.0.0.1:8080';

registerApp(createNativeServices({serverUrl: DEV_SERVER_URL}));
