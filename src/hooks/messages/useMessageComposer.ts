import { messageBodySchema } from '@sorrel/domain';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useMessageFeed } from '../../context/MessageFeedContext';
import { useServices } from '../../context/ServicesContext';
import { useUserId } from '../../context/SessionContext';
import { useRecordStore } from '../sync/useRecordStore';
import { useMessageDraft } from './useMessageDraft';

interface MessageComposerState {
  draft: string;
  setDraft: (draft: string) => void;
  canSend: boolean;
  /** True when storage rejected the last send; its text is the draft again. */
  hasSendFailed: boolean;
  sendDraft: () => Promise<void>;
}

export function useMessageComposer(): MessageComposerState {
  const { clock, haptics } = useServices();
  const userId = useUserId();
  const recordStore = useRecordStore();
  const feed = useMessageFeed();
  const { draft, setDraft } = useMessageDraft();
  const [hasSendFailed, setHasSendFailed] = useState(false);

  async function sendDraft(): Promise<void> {
    const id = generateUuid();
    const body = messageBodySchema.validateSync(draft);
    // Clearing first disables the button, so a double tap sends one message.
    setDraft('');
    setHasSendFailed(false);
    feed.addOutgoingId(id);
    try {
      await recordStore.createRecords('messages', [
        {
          id,
          userId,
          threadId: userId,
          sender: 'patient',
          senderRole: null,
          body,
          sentAt: clock.getNowMs(),
          readAt: null,
        },
      ]);
      haptics.playEffect('selection');
    } catch {
      setDraft(draft);
      setHasSendFailed(true);
    }
  }

  const canSend = messageBodySchema.isValidSync(draft);
  return { draft, setDraft, canSend, hasSendFailed, sendDraft };
}
