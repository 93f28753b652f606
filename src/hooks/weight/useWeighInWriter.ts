import type { WeighIn, WeightUnit } from '@sorrel/domain';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useProfile } from '../sync/useProfile';
import { useRecordStore } from '../sync/useRecordStore';
import { useStorageWrite } from '../useStorageWrite';

/** Each method tells the patient the outcome, and resolves to false on failure. */
interface WeighInWriter {
  /** `unit` becomes the profile's weightUnit. */
  saveWeighIn: (weighIn: WeighIn, unit: WeightUnit) => Promise<boolean>;
  deleteWeighIn: (weighIn: WeighIn) => Promise<boolean>;
}

export function useWeighInWriter(): WeighInWriter {
  const { haptics } = useServices();
  const { profile } = useProfile();
  const store = useRecordStore();
  const runStorageWrite = useStorageWrite();
  const showToast = useShowToast();

  function restoreWeighIn(weighIn: WeighIn): Promise<boolean> {
    return runStorageWrite(() => store.saveRecords('weighIns', [weighIn]));
  }

  return {
    saveWeighIn: (weighIn, unit) =>
      runStorageWrite(async () => {
        if (unit !== profile.weightUnit) {
          await store.updateProfile({ weightUnit: unit });
        }
        await store.saveRecords('weighIns', [weighIn]);
        haptics.playEffect('success');
        showToast({ message: 'Weigh-in saved' });
      }),
    deleteWeighIn: weighIn =>
      runStorageWrite(async () => {
        await store.deleteRecords('weighIns', [weighIn]);
        showToast({
          message: 'Weigh-in deleted',
          action: { label: 'Undo', onPress: () => restoreWeighIn(weighIn) },
        });
      }),
  };
}
