import { toCallFailure } from '@/api';
import { showToast } from '@/ui';
import type { FieldErrors, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useWrite, type Write } from './useWrite';

/** The field may be out of sight, or its user may not see at all. */
function announceFirstProblem(errors: FieldErrors): void {
  const [first] = Object.values(errors);
  if (typeof first?.message === 'string') showToast(first.message);
}

/** Sends a valid form. What the server has against a field shows beside that field too. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  send: (values: Output) => Promise<void>,
): Write {
  async function sendAndMarkFields(values: Output): Promise<void> {
    Keyboard.dismiss();
    try {
      await send(values);
    } catch (error) {
      for (const [name, message] of Object.entries(toCallFailure(error).fields)) {
        form.setError(name as Path<Input>, { message });
      }
      throw error;
    }
  }

  return useWrite(form.handleSubmit(sendAndMarkFields, announceFirstProblem));
}
