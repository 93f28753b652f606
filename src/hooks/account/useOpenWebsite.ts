import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';

export function useOpenWebsite(): () => void {
  const { config, linkOpener } = useServices();
  const showToast = useShowToast();
  return () => {
    linkOpener
      .openUrl(config.websiteUrl)
      .catch(() =>
        showToast({
          message: `We couldn't open your browser. Visit ${config.websiteUrl}`,
          isError: true,
        }),
      );
  };
}
