import { z } from 'zod';

import { createTextSchema } from './textSchema';

export const messageFormSchema = z.object({
  recipientLabel: createTextSchema(80, 'Say who this message is for.'),
  title: createTextSchema(80, 'Give the message a title.'),
  body: createTextSchema(10_000, 'Write your message.'),
});

export type MessageForm = z.infer<typeof messageFormSchema>;

export interface Message extends MessageForm {
  id: string;
  updatedAt: string;
  /** True when a text field fails authentication and shows a substitute. */
  hasDamagedText: boolean;
}

export const EMPTY_MESSAGE_FORM: MessageForm = { recipientLabel: '', title: '', body: '' };
