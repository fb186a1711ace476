import { useSession } from '@/features/sign-in';
import { createSavedStore, oncePerDevice } from '@/native';
import { useMemo } from 'react';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { TypedValues } from './formValues';

const draftSchema = z.object({
  /** The listing's id, which a new listing has before it is posted. */
  id: z.string(),
  posterId: z.string(),
  isNew: z.boolean(),
  // Half-typed values need not be valid: the form checks them when it is saved.
  values: z.custom<Partial<TypedValues>>(),
  /** Still true at a launch when Android ended the app while the camera was open. */
  isPickingPhoto: z.boolean(),
});

const schema = z.object({ drafts: z.array(draftSchema) });

export type Draft = z.infer<typeof draftSchema>;

export const useDraftStore = oncePerDevice(({ preferences }) =>
  createSavedStore(preferences, { name: 'drafts', schema, initial: { drafts: [] } }),
);

export interface Drafts {
  find(isWanted: (draft: Draft) => boolean): Draft | undefined;
  save(draft: Omit<Draft, 'posterId'>): void;
  discard(id: string): void;
}

function draftsOf(store: StoreApi<z.infer<typeof schema>>, posterId: string): Drafts {
  const allBut = (id: string) => store.getState().drafts.filter((draft) => draft.id !== id);

  return {
    find: (isWanted) =>
      store.getState().drafts.find((draft) => draft.posterId === posterId && isWanted(draft)),
    save: (draft) => store.setState({ drafts: [{ ...draft, posterId }, ...allBut(draft.id)] }),
    discard: (id) => store.setState({ drafts: allBut(id) }),
  };
}

/** The signed-in poster's drafts. They outlive a 401, so they must not show to the next poster. */
export function useDrafts(): Drafts {
  const store = useDraftStore();
  const posterId = useSession()?.posterId ?? '';
  return useMemo(() => draftsOf(store, posterId), [store, posterId]);
}
