import { messageHistorySchema, type MessageHistory } from '@sorrel/domain';
import * as v from 'valibot';
import type { ValueDefinition } from './valueStore';

export const MESSAGE_HISTORY_VALUE: ValueDefinition<MessageHistory> = {
  name: 'messageHistory',
  schema: messageHistorySchema,
};

export const MESSAGE_DRAFT_VALUE: ValueDefinition<string> = {
  name: 'messageDraft',
  schema: v.string(),
};
