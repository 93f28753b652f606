import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TargetsCard } from '../../components/settings/TargetsCard';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useTargetsForm } from '../../hooks/settings/useTargetsForm';
import { useGoBackWhenFinished } from '../../hooks/useGoBackWhenFinished';

export function TargetsScreen(): ReactNode {
  const { haptics } = useServices();
  const showToast = useShowToast();
  const [isSaved, setIsSaved] = useState(false);
  const { form, isDirty, saveTargets } = useTargetsForm(() => {
    haptics.playEffect('success');
    showToast({ message: 'Targets saved' });
    setIsSaved(true);
  });
  useGoBackWhenFinished(isSaved);

  return (
    <ScrollScreen
      header={<ScreenHeader title="Daily targets" />}
      footer={<Button label="Save targets" onPress={saveTargets} />}
    >
      <AppText color="textMuted">
        Your rings on Today fill towards these. Set a target to 0 to hide its
        ring.
      </AppText>
      <TargetsCard form={form} />
      <Banner
        tone="neutral"
        title="General figures, not personal advice"
        message="They are the UK reference intakes for adults, with the recommended 30 g of fibre. Your pharmacist or GP can help you choose your own."
      />
      <DiscardChangesGuard hasUnsavedChanges={isDirty && !isSaved} />
    </ScrollScreen>
  );
}
