import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

interface PhotoPickerState {
  pickPhoto: () => void;
  isPicking: boolean;
  isDenied: boolean;
  hasFailed: boolean;
}

export function usePhotoPicker(
  onPicked: (temporaryUri: string) => void,
): PhotoPickerState {
  const { photoPicker } = useServices();
  const { mutate, data, isPending, isError } = useMutation({
    mutationFn: () => photoPicker.pickPhoto(),
    onSuccess: result => {
      if (result.status === 'picked') {
        onPicked(result.temporaryUri);
      }
    },
  });
  return {
    pickPhoto: mutate,
    isPicking: isPending,
    isDenied: data?.status === 'denied',
    hasFailed: isError,
  };
}
