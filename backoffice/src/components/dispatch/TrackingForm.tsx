import { yupResolver } from '@hookform/resolvers/yup';
import {
  Alert,
  Box,
  Button,
  Group,
  NativeSelect,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';
import {
  CARRIER_LABELS,
  CARRIERS,
  isKnownTrackingFormat,
  trackingInputSchema,
  type CallableDefinition,
  type Order,
  type TrackingRequest,
} from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { formatOrderTitle } from '../../helpers/formats';
import { useCallable } from '../../hooks/useCallable';
import { useShortcuts } from '../../hooks/useShortcuts';
import { ErrorAlert } from '../ErrorAlert';

const CARRIER_OPTIONS = CARRIERS.map(carrier => ({
  value: carrier,
  label: CARRIER_LABELS[carrier],
}));

type Tracking = Pick<TrackingRequest, 'carrier' | 'trackingNumber'>;

interface TrackingFormProps {
  order: Order;
  callable: CallableDefinition<TrackingRequest, Order>;
  submitLabel: string;
  onSaved: () => void;
}

export function TrackingForm({
  order,
  callable,
  submitLabel,
  onSaved,
}: TrackingFormProps): ReactElement {
  const { sendRequest, isPending, errorMessage } = useCallable(
    callable,
    formatOrderTitle(order),
  );
  const [unconfirmedTracking, setUnconfirmedTracking] =
    useState<Tracking | null>(null);
  const { register, handleSubmit, setFocus, formState } = useForm({
    resolver: yupResolver(trackingInputSchema),
    defaultValues: {
      carrier: order.carrier ?? CARRIERS[0],
      trackingNumber: order.trackingNumber ?? '',
    },
  });
  useShortcuts({ n: () => setFocus('trackingNumber') });

  function saveTracking(tracking: Tracking, isFormatConfirmed: boolean): void {
    setUnconfirmedTracking(null);
    sendRequest({ ...tracking, orderId: order.id, isFormatConfirmed }, onSaved);
  }

  function submitTracking(tracking: Tracking): void {
    if (isKnownTrackingFormat(tracking.carrier, tracking.trackingNumber)) {
      saveTracking(tracking, false);
    } else {
      setUnconfirmedTracking(tracking);
    }
  }

  return (
    <form
      noValidate
      onSubmit={handleSubmit(submitTracking)}
      onChange={() => setUnconfirmedTracking(null)}
    >
      <Stack gap="sm">
        <ErrorAlert message={errorMessage} />
        {unconfirmedTracking && (
          <Alert color="yellow">
            <Group gap="sm">
              <Text fz="sm" flex={1}>
                {unconfirmedTracking.trackingNumber} doesn't look like a number
                from {CARRIER_LABELS[unconfirmedTracking.carrier]}. Check the
                label and the carrier.
              </Text>
              <Button
                variant="default"
                onClick={() => saveTracking(unconfirmedTracking, true)}
              >
                Use it anyway
              </Button>
            </Group>
          </Alert>
        )}
        <Group gap="sm" align="flex-start">
          <NativeSelect
            {...register('carrier')}
            label="Carrier"
            size="md"
            w={140}
            data={CARRIER_OPTIONS}
          />
          <TextInput
            {...register('trackingNumber')}
            data-autofocus
            label="Tracking number"
            placeholder="Type or scan"
            size="md"
            flex="1 1 340px"
            autoComplete="off"
            spellCheck={false}
            error={formState.errors.trackingNumber?.message}
            inputContainer={input => (
              <Group gap="sm" align="flex-start" wrap="nowrap">
                <Box flex={1}>{input}</Box>
                <Button type="submit" size="md" loading={isPending}>
                  {submitLabel}
                </Button>
              </Group>
            )}
          />
        </Group>
      </Stack>
    </form>
  );
}
