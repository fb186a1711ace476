import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';
import { announceFailure } from './announceFailure';

/** Spread onto a button. */
export interface Write {
  onPress: () => void;
  isBusy: boolean;
}

/** Runs one write at a time. After a failure it runs again only when the user asks. */
export function useWrite(action: () => Promise<unknown>): Write {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const { mutateAsync, isPending } = useMutation({ mutationKey, mutationFn: () => action() });

  function run(): void {
    // The second tap of a double tap can arrive before `isPending` has rendered.
    if (queryClient.isMutating({ mutationKey })) return;
    mutateAsync().catch((error: unknown) => announceFailure(error, run));
  }

  return { onPress: run, isBusy: isPending };
}
