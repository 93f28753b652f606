import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { logFailure } from '../helpers/logFailure';

/** Hides the native launch screen once the calling component has mounted. */
export function useHideSplashScreen(): void {
  const { splashScreen } = useServices();
  useEffect(() => {
    splashScreen
      .hideSplashScreen()
      .catch(error => logFailure('hideSplashScreen', error));
  }, [splashScreen]);
}
