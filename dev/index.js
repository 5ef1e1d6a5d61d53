import registerApp from '../src/registerApp';
import createNativeServices from '../src/services/createNativeServices';

// The iOS simulator shares the host's loopback interface, and Info.plist allows
// HTTP for this host name only. On Android, `adb reverse` forwards the port.
const DEV_SERVER_URL = 'http://localhost:8080';

registerApp(createNativeServices({serverUrl: DEV_SERVER_URL}));
