import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState, type ReactElement } from 'react';
import {
  PATIENT_LOGINS,
  TEST_LOGIN_PASSWORD,
  type TestLogin,
} from '../../testLogins';
import { ControlCard } from '../components/ControlCard';
import type { Preview } from '../preview';

export function TestLoginsControl({
  services,
  signInAs,
}: Preview): ReactElement {
  const { auth } = services.firebase;
  const [currentUid, setCurrentUid] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(
    () => onAuthStateChanged(auth, user => setCurrentUid(user?.uid ?? null)),
    [auth],
  );

  function selectLogin(login: TestLogin): void {
    setErrorMessage(null);
    signInAs(login, {
      skipIntroduction: login !== PATIENT_LOGINS.newPatient,
      connectHealthStore: login === PATIENT_LOGINS.established,
    }).catch(error => setErrorMessage(String(error)));
  }

  return (
    <ControlCard title="Test logins" icon="account-outline">
      <div>
        {Object.values(PATIENT_LOGINS).map(login => (
          <button
            key={login.uid}
            className="control-list-item"
            aria-pressed={login.uid === currentUid}
            onClick={() => selectLogin(login)}
          >
            <span>
              <strong>{login.name}</strong> <small>{login.email}</small>
            </span>
            <small>{login.description}</small>
          </button>
        ))}
      </div>
      {errorMessage !== null && <p role="alert">{errorMessage}</p>}
      <p>
        Click one to sign in, or type its email with the password{' '}
        <strong>{TEST_LOGIN_PASSWORD}</strong>.
      </p>
    </ControlCard>
  );
}
