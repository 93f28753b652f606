import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../../context/SessionContext';
import { logFailure } from '../../helpers/logFailure';
import {
  hasSeenIntroduction,
  markIntroductionSeen,
} from '../../storage/devicePreferences';

export interface Introduction {
  status: 'loading' | 'unseen' | 'seen';
  finishIntroduction: () => void;
}

/** A storage failure never keeps the patient in the introduction. */
export function useIntroduction(): Introduction {
  const { keyValueStorage } = useServices();
  const userId = useUserId();
  const [status, setStatus] = useState<Introduction['status']>('loading');

  useEffect(() => {
    hasSeenIntroduction(keyValueStorage, userId).then(
      hasSeen => setStatus(hasSeen ? 'seen' : 'unseen'),
      error => {
        logFailure('hasSeenIntroduction', error);
        setStatus('seen');
      },
    );
  }, [keyValueStorage, userId]);

  function finishIntroduction(): void {
    setStatus('seen');
    markIntroductionSeen(keyValueStorage, userId).catch(error =>
      logFailure('markIntroductionSeen', error),
    );
  }

  return { status, finishIntroduction };
}
