import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';

type OpenLink = (url: string, failureMessage: string) => void;

/** Opens url in another app, or shows failureMessage when none handles it. */
export function useOpenLink(): OpenLink {
  const { linkOpener } = useServices();
  const showToast = useShowToast();
  return (url, failureMessage) => {
    linkOpener
      .openUrl(url)
      .catch(() => showToast({ message: failureMessage, isError: true }));
  };
}
