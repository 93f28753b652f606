import { Text } from '@mantine/core';
import { AUDIT_ACTION_LABELS, type AuditEvent } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { MultilineText } from '../MultilineText';

export function AuditEventText({ event }: { event: AuditEvent }): ReactElement {
  return (
    <>
      <Text fz="sm" fw={600}>
        {AUDIT_ACTION_LABELS[event.action]}
      </Text>
      {event.detail !== null && (
        <MultilineText fz="sm">{event.detail}</MultilineText>
      )}
      {event.note !== null && (
        <MultilineText fz="sm">{`“${event.note}”`}</MultilineText>
      )}
    </>
  );
}
