import type { z } from 'zod';
import { blankAsNull, emailField, paragraphs, requiredLine, uuidField } from './fields.ts';
import { MESSAGE_LENGTH } from './limits.ts';
import { chosenIdSchema } from './posting.ts';

const bodyField = paragraphs('message', MESSAGE_LENGTH);

export const contactMessageSchema = chosenIdSchema.extend({
  senderName: requiredLine('name'),
  senderEmail: emailField,
  body: bodyField,
});

export const feedbackFormSchema = chosenIdSchema.extend({
  email: blankAsNull(emailField),
  body: bodyField,
});

export const feedbackSchema = feedbackFormSchema.extend({
  appVersion: requiredLine('app version'),
  deviceId: uuidField('deviceId'),
});

export type ContactMessage = z.infer<typeof contactMessageSchema>;
export type Feedback = z.infer<typeof feedbackSchema>;
