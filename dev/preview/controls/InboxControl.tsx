import { useEffect, useState, type ReactElement } from 'react';
import type { Email } from '../../../functions/src/mail/mailer';
import { fetchFakeInbox, findSignInCode } from '../../mail/fakeInbox';
import { ControlCard } from '../components/ControlCard';
import { fetchFromHost } from '../networkSimulation';
import type { Preview } from '../preview';

const POLL_INTERVAL_MS = 2000;
const MAX_EMAIL_COUNT = 3;

export function InboxControl({ ports }: Preview): ReactElement {
  const [emails, setEmails] = useState<Email[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    async function refreshInbox(): Promise<void> {
      try {
        setEmails(await fetchFakeInbox(ports, fetchFromHost));
        setErrorMessage(null);
      } catch (error) {
        setErrorMessage(String(error));
      }
    }
    const intervalId = setInterval(refreshInbox, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [ports]);

  return (
    <ControlCard title="Email inbox" icon="email-outline">
      {emails.slice(0, MAX_EMAIL_COUNT).map((email, index) => (
        <button
          key={index}
          className="control-list-item"
          title={email.text}
          onClick={() =>
            navigator.clipboard.writeText(findSignInCode(email) ?? email.text)
          }
        >
          <span>
            {email.subject} <strong>{findSignInCode(email)}</strong>
          </span>
          <small>To {email.to}</small>
        </button>
      ))}
      {errorMessage !== null && <p role="alert">{errorMessage}</p>}
      <p>
        {emails.length === 0
          ? 'Sign-in codes arrive here.'
          : 'Click one to copy its code.'}
      </p>
    </ControlCard>
  );
}
