import { Button, Group, Textarea } from '@mantine/core';
import { reviewOrderRequestSchema } from '@sorrel/domain';
import { useRef, type ReactElement } from 'react';
import { findFieldErrors } from '../../helpers/validation';
import { useShortcuts } from '../../hooks/useShortcuts';
import { CopyTextButton } from '../CopyTextButton';
import { MultilineText } from '../MultilineText';
import { SectionCard } from '../SectionCard';

interface NoteCardProps {
  note: string;
  onChange: (note: string) => void;
}

export function ReviewNoteCard({
  note,
  onChange,
}: NoteCardProps): ReactElement {
  const inputRef = useRef<HTMLTextAreaElement>(null);
  useShortcuts({ n: () => inputRef.current?.focus() });
  return (
    <SectionCard title="Review note">
      <Textarea
        ref={inputRef}
        aria-label="Review note"
        placeholder="Staff only. Saved with your decision, your name and the time."
        size="md"
        autosize
        minRows={3}
        value={note}
        error={findFieldErrors(reviewOrderRequestSchema, { note }).note}
        onChange={event => onChange(event.currentTarget.value)}
      />
    </SectionCard>
  );
}

/** Keeps a note on screen after the order was decided without it. */
export function UnsavedNoteCard({
  note,
  onChange,
}: NoteCardProps): ReactElement {
  const actions = (
    <Group gap="xs">
      <CopyTextButton label="Copy note" text={note} />
      <Button
        variant="subtle"
        color="red"
        size="compact-sm"
        onClick={() => onChange('')}
      >
        Discard
      </Button>
    </Group>
  );
  return (
    <SectionCard title="Your draft note" action={actions}>
      <MultilineText>{note}</MultilineText>
    </SectionCard>
  );
}
