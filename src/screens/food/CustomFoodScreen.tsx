import { getDefaultAmount } from '@sorrel/domain';
import { useEffect, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CustomFoodFields } from '../../components/customFood/CustomFoodFields';
import { DeleteCustomFoodButton } from '../../components/customFood/DeleteCustomFoodButton';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useCustomFoodForm } from '../../hooks/diary/useCustomFoodForm';
import type { RootScreenProps } from '../../navigation/routes';

export function CustomFoodScreen({
  navigation,
  route,
}: RootScreenProps<'CustomFood'>): ReactNode {
  const { date, meal, savedFood } = route.params;
  const { form, outcome, saveFood, deleteFood } = useCustomFoodForm(
    route.params,
  );
  const { isDirty } = form.formState;

  // An effect, so that DiscardChangesGuard is off before the screen is removed.
  useEffect(() => {
    if (outcome?.status === 'saved') {
      const { food } = outcome;
      navigation.popTo('Portion', {
        date,
        meal,
        food,
        amount: getDefaultAmount(food),
      });
    }
    if (outcome?.status === 'deleted') {
      navigation.popToTop();
    }
  }, [outcome, navigation, date, meal]);

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={savedFood ? 'Edit food' : 'Add it from the label'}>
          {savedFood && (
            <DeleteCustomFoodButton onDelete={() => deleteFood(savedFood)} />
          )}
        </ScreenHeader>
      }
      footer={<Button label="Save food" onPress={saveFood} />}
    >
      <AppText color="textMuted">
        {savedFood
          ? "Changes apply from now on. Meals you've already logged stay as they are."
          : 'Copy the figures from the packet. Only you will see this food.'}
      </AppText>
      <CustomFoodFields form={form} />
      <DiscardChangesGuard hasUnsavedChanges={isDirty && outcome === null} />
    </ScrollScreen>
  );
}
