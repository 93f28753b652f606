import {
  createWeightInput,
  EMPTY_CHECK_IN_DRAFT,
  findLastPaidTreatmentId,
  listMissingCheckoutFields,
  validateWeightInput,
  type CheckInDraft,
  type MissingCheckoutField,
  type WeightInput,
} from '@sorrel/domain';
import { useStore } from 'zustand';
import { useOrderStores } from '../../context/OrdersContext';
import { useServices } from '../../context/ServicesContext';
import { useOrderOverview } from '../orders/useOrderOverview';
import { useReorderStatus } from '../orders/useReorderStatus';
import { useProfile } from '../sync/useProfile';

interface CheckInForm {
  checkIn: CheckInDraft;
  weightInput: WeightInput;
  /** True when the answers started from those of an unpaid order. */
  isResumed: boolean;
  invalidFields: MissingCheckoutField[];
  updateCheckIn: (changes: Partial<CheckInDraft>) => void;
  updateWeight: (weightInput: WeightInput) => void;
  /** Saves the displayed answers. Only saved answers can be paid for. */
  confirmCheckIn: () => void;
}

export function useCheckInForm(): CheckInForm {
  const { clock } = useServices();
  const { draftStore } = useOrderStores();
  const savedCheckIn = useStore(draftStore.store, draft => draft.checkIn);
  const { profile } = useProfile();
  const { orders } = useOrderOverview();
  const { unpaidOrder } = useReorderStatus();
  const initialCheckIn = unpaidOrder?.checkIn ?? EMPTY_CHECK_IN_DRAFT;
  const checkIn = savedCheckIn?.answers ?? initialCheckIn;
  const typedWeight =
    savedCheckIn?.weightInput?.unit === profile.weightUnit
      ? savedCheckIn.weightInput
      : null;

  function saveCheckIn(
    changes: Partial<CheckInDraft>,
    weightInput?: WeightInput,
  ): void {
    // Read from the store, because two changes can precede the next render.
    const current = draftStore.store.getState().checkIn;
    draftStore.updateDraft({
      checkIn: {
        answers: { ...(current?.answers ?? initialCheckIn), ...changes },
        weightInput: weightInput ?? current?.weightInput ?? null,
        savedAt: clock.getNowMs(),
        lastPaidTreatmentId: findLastPaidTreatmentId(orders),
      },
    });
  }

  function updateWeight(weightInput: WeightInput): void {
    const weight = validateWeightInput(weightInput);
    saveCheckIn(
      { weightKg: weight.isValid ? weight.weightKg : null },
      weightInput,
    );
  }

  return {
    checkIn,
    weightInput:
      typedWeight ?? createWeightInput(checkIn.weightKg, profile.weightUnit),
    isResumed: unpaidOrder !== null,
    invalidFields: listInvalidFields(checkIn, typedWeight),
    updateCheckIn: saveCheckIn,
    updateWeight,
    confirmCheckIn: () => saveCheckIn({}),
  };
}

/** A weight that was typed but is invalid gets the range message of its unit. */
function listInvalidFields(
  checkIn: CheckInDraft,
  weightInput: WeightInput | null,
): MissingCheckoutField[] {
  const weight = weightInput && validateWeightInput(weightInput);
  return listMissingCheckoutFields({ checkIn, address: null, cardId: null })
    .filter(({ step }) => step === 'checkIn')
    .map(invalidField =>
      invalidField.field === 'weightKg' && weight?.isValid === false
        ? { ...invalidField, message: weight.message }
        : invalidField,
    );
}
