import {
  createWeightInput,
  EMPTY_CHECK_IN_DRAFT,
  listMissingCheckoutFields,
  validateWeightInput,
  type CheckInDraft,
  type MissingCheckoutField,
  type WeightInput,
} from '@sorrel/domain';
import { useStore } from 'zustand';
import { useOrderStores } from '../../context/OrdersContext';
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
}

export function useCheckInForm(): CheckInForm {
  const { draftStore } = useOrderStores();
  const draft = useStore(draftStore);
  const { profile } = useProfile();
  const { unpaidOrder } = useReorderStatus();
  const initialCheckIn = unpaidOrder?.checkIn ?? EMPTY_CHECK_IN_DRAFT;
  const checkIn = draft.checkIn ?? initialCheckIn;

  function updateCheckIn(changes: Partial<CheckInDraft>): void {
    draftStore.setState(current => ({
      checkIn: { ...(current.checkIn ?? initialCheckIn), ...changes },
    }));
  }

  function updateWeight(weightInput: WeightInput): void {
    const weight = validateWeightInput(weightInput);
    draftStore.setState({ weightInput });
    updateCheckIn({ weightKg: weight.isValid ? weight.weightKg : null });
  }

  return {
    checkIn,
    weightInput:
      draft.weightInput?.unit === profile.weightUnit
        ? draft.weightInput
        : createWeightInput(checkIn.weightKg, profile.weightUnit),
    isResumed: unpaidOrder !== null,
    invalidFields: listInvalidFields(checkIn, draft.weightInput),
    updateCheckIn,
    updateWeight,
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
