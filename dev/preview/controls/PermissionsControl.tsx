import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ChoiceField } from '../components/ChoiceField';
import { ControlCard } from '../components/ControlCard';
import type { Preview } from '../preview';
import { runWhileInBackground } from './runWhileInBackground';

const PERMISSION_CHOICES = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
] as const;

const PHOTO_PICKER_CHOICES = [
  { value: 'picked', label: 'Picks a photo' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'denied', label: 'Denied' },
] as const;

export function PermissionsControl({ platform }: Preview): ReactElement {
  const { cameraPermission, notificationPermission, photoPicker } = platform;
  const cameraState = useStore(cameraPermission.store);
  const notificationState = useStore(notificationPermission.store);
  const pickerResult = useStore(photoPicker.store);
  return (
    <ControlCard title="Permissions" icon="shield-check-outline">
      <ChoiceField
        label="Camera"
        choices={PERMISSION_CHOICES}
        value={cameraState.status}
        onChange={status =>
          runWhileInBackground(platform, () =>
            cameraPermission.setStatus(status),
          )
        }
      />
      <ChoiceField
        label="Notifications"
        choices={PERMISSION_CHOICES}
        value={notificationState.status}
        onChange={status =>
          runWhileInBackground(platform, () =>
            notificationPermission.setStatus(status),
          )
        }
      />
      <ChoiceField
        label="Photo library"
        choices={PHOTO_PICKER_CHOICES}
        value={pickerResult}
        onChange={result => photoPicker.setResult(result)}
      />
    </ControlCard>
  );
}
