import {useEffect, useMemo, useState} from 'react';
import {createDevServerClient} from '../seed/devServerClient.mjs';
import DevicePanel from './DevicePanel';
import {buildPhoneUrl} from './phoneUrl';
import SignInPanel from './SignInPanel';

/** The app in a phone-sized frame, beside the controls of its fakes. */
const Preview = ({serverUrl, isSeeded}) => {
  const server = useMemo(() => createDevServerClient(serverUrl), [serverUrl]);
  const [session, setSession] = useState(null);
  const [controls, setControls] = useState(null);

  useEffect(() => {
    const handlePhoneStart = event => setControls(event.detail);
    window.addEventListener('phonestart', handlePhoneStart);
    return () => window.removeEventListener('phonestart', handlePhoneStart);
  }, []);

  return (
    <main>
      <iframe
        key={session?.token}
        title="Riverpost"
        src={buildPhoneUrl(serverUrl, session)}
      />
      <aside>
        <SignInPanel
          server={server}
          isSeeded={isSeeded}
          onSignIn={setSession}
        />
        {controls && <DevicePanel controls={controls} />}
      </aside>
    </main>
  );
};

export default Preview;
