import { useMutation } from '@tanstack/react-query';
import { useHealthConnection } from '../../context/HealthContext';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';

interface HealthAccessRequest {
  requestAccess: () => void;
  openHealthSettings: () => void;
  isRequesting: boolean;
  hasFailed: boolean;
}

/** `onDone` runs once access is granted or the health store's settings have opened. */
export function useHealthAccessRequest(
  onDone: () => void,
): HealthAccessRequest {
  const { healthStore, haptics } = useServices();
  const connection = useHealthConnection();
  const showToast = useShowToast();
  const accessRequest = useMutation({
    mutationFn: () => connection.connectHealthStore(),
    onSuccess: status => {
      if (status === 'connected') {
        haptics.playEffect('success');
        showToast({ message: `Connected to ${healthStore.displayName}` });
        onDone();
      }
    },
  });
  const settingsRequest = useMutation({
    mutationFn: () => healthStore.openSettings(),
    onSuccess: onDone,
  });
  return {
    requestAccess: accessRequest.mutate,
    openHealthSettings: settingsRequest.mutate,
    isRequesting: accessRequest.isPending,
    hasFailed: accessRequest.isError || settingsRequest.isError,
  };
}
