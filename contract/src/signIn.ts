import { z } from 'zod';
import { emailField, jsonBody } from './fields.ts';
import { LOGIN_CODE_DIGITS } from './limits.ts';

const CODE_MESSAGE = `Enter the ${LOGIN_CODE_DIGITS}-digit code`;

export const codeRequestSchema = jsonBody({ email: emailField });

export const codeAnswerSchema = codeRequestSchema.extend({
  code: z
    .string(CODE_MESSAGE)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .length(LOGIN_CODE_DIGITS, CODE_MESSAGE)
    .regex(/^\d*$/, CODE_MESSAGE),
});

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeAnswer = z.infer<typeof codeAnswerSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  posterId: z.string(),
  expiresAt: z.string(),
});

export type Session = z.infer<typeof sessionSchema>;
