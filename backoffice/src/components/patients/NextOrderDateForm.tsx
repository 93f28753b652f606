import { yupResolver } from '@hookform/resolvers/yup';
import { Stack, Textarea } from '@mantine/core';
import {
  nextOrderDateInputSchema,
  setNextOrderDateCallable,
  type Account,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { showSuccessNotification } from '../../helpers/notifications';
import { useCallable } from '../../hooks/useCallable';
import { useUkToday } from '../../hooks/useUkToday';
import { DialogButtons } from '../DialogButtons';
import { ErrorAlert } from '../ErrorAlert';
import { FutureDateInput } from '../FutureDateInput';

interface NextOrderDateFormProps {
  account: Account;
  currentDate: string | null;
  onClose: () => void;
}

export function NextOrderDateForm({
  account: { userId, name },
  currentDate,
  onClose,
}: NextOrderDateFormProps): ReactElement {
  const today = useUkToday();
  const { sendRequest, isPending, errorMessage } = useCallable(
    setNextOrderDateCallable,
    `Next order date for ${name}`,
  );
  const { control, register, handleSubmit, formState } = useForm({
    resolver: yupResolver(nextOrderDateInputSchema),
    defaultValues: {
      nextOrderOpensOn:
        currentDate !== null && currentDate > today ? currentDate : today,
      reason: '',
    },
  });

  function handleSaved(): void {
    onClose();
    showSuccessNotification(`Next order date saved for ${name}`);
  }

  return (
    <form
      noValidate
      onSubmit={handleSubmit(values =>
        sendRequest({ ...values, userId }, handleSaved),
      )}
    >
      <Stack>
        <Controller
          control={control}
          name="nextOrderOpensOn"
          render={({ field, fieldState }) => (
            <FutureDateInput
              label="Next order opens"
              size="md"
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Textarea
          {...register('reason')}
          label="Reason"
          description="Staff only. Saved in the audit log with your name."
          size="md"
          autosize
          minRows={3}
          error={formState.errors.reason?.message}
        />
        <ErrorAlert message={errorMessage} />
        <DialogButtons
          confirmLabel="Save date"
          isPending={isPending}
          onCancel={onClose}
        />
      </Stack>
    </form>
  );
}
