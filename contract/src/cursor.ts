import { z } from 'zod';

/** The last row of a page. Clients treat the encoded form as opaque. */
export interface Cursor {
  createdAt: Date;
  id: string;
}

const CURSOR_MESSAGE = 'cursor must be the nextCursor of an earlier page';
const CURSOR_PATTERN = /^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function encodeCursor({ createdAt, id }: Cursor): string {
  return `${createdAt.getTime()}_${id}`;
}

function decodeCursor(text: string): Cursor {
  const [milliseconds, id = ''] = text.split('_');
  return { createdAt: new Date(Number(milliseconds)), id };
}

export const cursorSchema = z
  .string()
  .regex(CURSOR_PATTERN, CURSOR_MESSAGE)
  .transform(decodeCursor);
