import { useSubmit, type Write } from '@/features/failures';
import { useLeaveScreen } from '@/lib/goBack';
import { oncePerDevice } from '@/native';
import { showToast } from '@/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod';

interface Options<Input extends FieldValues, Output> {
  /** Tells this message from others that are half written. */
  name: string;
  schema: ZodType<Output, Input>;
  startingValues?: DefaultValues<Input>;
  send: (message: Output & { id: string }) => Promise<void>;
  successText: string;
}

/** Unsent text, kept for as long as the app runs, so that going back to check a detail loses nothing. */
const useUnsent = oncePerDevice(() => new Map<string, { id: string; values: FieldValues }>());

/** Each change of text gets a new id, so a retry is sent once and a corrected message is not dropped. */
export function useMessageForm<Input extends FieldValues, Output extends FieldValues>(
  options: Options<Input, Output>,
): { form: UseFormReturn<Input, unknown, Output>; sending: Write } {
  const { name, schema, startingValues, send, successText } = options;
  const unsent = useUnsent();
  const leave = useLeaveScreen();
  const [idIfUnchanged] = useState(randomUUID);
  const kept = unsent.get(name)?.values as DefaultValues<Input> | undefined;
  const form = useForm({ resolver: zodResolver(schema), defaultValues: kept ?? startingValues });
  const { subscribe } = form;

  useEffect(() => {
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => unsent.set(name, { id: randomUUID(), values }),
    });
  }, [name, subscribe, unsent]);

  const sending = useSubmit(form, async (message) => {
    await send({ ...message, id: unsent.get(name)?.id ?? idIfUnchanged });
    unsent.delete(name);
    showToast(successText);
    leave();
  });

  return { form, sending };
}
