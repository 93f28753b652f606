import { DELETION_CONFIRMATION_WORD } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { DeletionConsequences } from '../../components/account/DeletionConsequences';
import { ReauthenticationFields } from '../../components/account/ReauthenticationFields';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { FormTextField } from '../../components/FormTextField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';
import { useIsOnline } from '../../hooks/useIsOnline';

export function DeleteAccountScreen(): ReactNode {
  const isOnline = useIsOnline();
  const { control, errorMessage, isDeleting, submitForm } =
    useAccountDeletion();

  return (
    <ScrollScreen
      header={<ScreenHeader title="Delete account" />}
      footer={
        <>
          {!isOnline && (
            <OfflineBanner message="Connect to delete your account." />
          )}
          {isOnline && errorMessage !== null && (
            <FieldError message={errorMessage} />
          )}
          <Button
            variant="danger"
            icon="trash-can-outline"
            label="Delete my account"
            isDisabled={!isOnline}
            isLoading={isDeleting}
            onPress={submitForm}
          />
        </>
      }
    >
      <DeletionConsequences />
      <SectionTitle title="If you're sure" />
      <Card>
        <FormTextField
          control={control}
          name="confirmation"
          label={`Type ${DELETION_CONFIRMATION_WORD}`}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <ReauthenticationFields control={control} />
    </ScrollScreen>
  );
}
