import {useEffect, useState} from 'react';
import testLogins from '../seed/testLogins.json';

const POLL_INTERVAL_MS = 1000;

const useSignInCodeStatus = server => {
  const [status, setStatus] = useState('');

  useEffect(() => {
    const refreshStatus = async () => {
      try {
        const message = (await server.listMail()).find(({code}) => code);
        setStatus(message ? `${message.code} for ${message.to}` : 'None yet');
      } catch {
        setStatus('The server is not running');
      }
    };
    const intervalId = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [server]);

  return status;
};

const SignInPanel = ({server, isSeeded, onSignIn}) => {
  const signInCodeStatus = useSignInCodeStatus(server);
  const [errorMessage, setErrorMessage] = useState('');

  const handleLoginClick = async email => {
    try {
      const {token, user} = await server.signIn(email);
      setErrorMessage('');
      onSignIn({token, user});
    } catch (error) {
      setErrorMessage(error.message);
    }
  };

  return (
    <>
      {isSeeded && (
        <section>
          <h2>Test logins</h2>
          {testLogins.map(({email, description}) => (
            <button key={email} onClick={() => handleLoginClick(email)}>
              <b>{description}</b>
              <br />
              {email}
            </button>
          ))}
          <p role="alert">{errorMessage}</p>
        </section>
      )}
      <section>
        <h2>Last sign-in code</h2>
        <output>{signInCodeStatus}</output>
      </section>
    </>
  );
};

export default SignInPanel;
