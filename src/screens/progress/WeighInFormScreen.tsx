import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { IconNote } from '../../components/orders/IconNote';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { WeighInFields } from '../../components/weight/WeighInFields';
import { describeWeighIn } from '../../components/weight/weightTexts';
import { useServices } from '../../context/ServicesContext';
import { useGoBackWhenFinished } from '../../hooks/useGoBackWhenFinished';
import { useToday } from '../../hooks/useToday';
import { useWeighInForm } from '../../hooks/weight/useWeighInForm';
import { useWeighIns } from '../../hooks/weight/useWeighIns';
import type { RootScreenProps } from '../../navigation/routes';

export function WeighInFormScreen({
  route,
}: RootScreenProps<'WeighInForm'>): ReactNode {
  const { weighIn } = route.params;
  const storeName = useServices().healthStore.displayName;
  const today = useToday();
  const { weighIns, unit } = useWeighIns();
  const form = useWeighInForm(weighIn);
  useGoBackWhenFinished(form.isFinished);
  const latestWeighIn = weighIns.at(-1);
  const isNew = weighIn === null;

  return (
    <ScrollScreen
      header={<ScreenHeader title={isNew ? 'Add weigh-in' : 'Edit weigh-in'} />}
      footer={<Button label="Save weigh-in" onPress={form.submitForm} />}
    >
      <WeighInFields
        control={form.control}
        autoFocus={isNew}
        onSelectUnit={form.selectUnit}
      />
      {isNew && latestWeighIn && (
        <IconNote
          icon="history"
          text={`Your last weigh-in was ${describeWeighIn(latestWeighIn, unit, today)}.`}
        />
      )}
      {weighIn?.source === 'health' && (
        <IconNote
          icon="heart-pulse"
          text={`From ${storeName}. Changing it here doesn't change it there.`}
        />
      )}
      <IconNote
        icon="lock-outline"
        text="Weigh-ins are saved to your account. The pharmacy team can't see them."
      />
      {!isNew && (
        <Button
          variant="dangerSecondary"
          size="small"
          icon="trash-can-outline"
          label="Delete weigh-in"
          onPress={() => form.deleteWeighIn(weighIn)}
        />
      )}
      <DiscardChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </ScrollScreen>
  );
}
