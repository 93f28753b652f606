import { useServices } from '../../context/ServicesContext';
import { useOpenLink } from '../useOpenLink';

export function useOpenWebsite(): () => void {
  const { websiteUrl } = useServices().config;
  const openLink = useOpenLink();
  return () => openLink(websiteUrl, `Visit ${websiteUrl} in your browser`);
}
