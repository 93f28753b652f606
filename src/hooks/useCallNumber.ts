import { useOpenLink } from './useOpenLink';

/** Opens the dialler, which asks before it starts the call. */
export function useCallNumber(): (phoneNumber: string) => void {
  const openLink = useOpenLink();
  return phoneNumber =>
    openLink(
      `tel:${phoneNumber}`,
      `We couldn't start the call. Dial ${phoneNumber} from any phone.`,
    );
}
