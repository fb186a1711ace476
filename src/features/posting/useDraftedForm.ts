import { zodResolver } from '@hookform/resolvers/zod';
import type { Listing } from '@lorg/contract';
import { useCallback, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDrafts, type Draft } from './drafts';
import {
  listingFormSchema,
  startingValues,
  type EditorForm,
  type TypedValues,
  type ValidValues,
} from './formValues';

export interface DraftedForm {
  form: EditorForm;
  /** The draft that the form opened with. */
  restored: Draft | undefined;
  saveDraft: (state: { isPickingPhoto: boolean }) => void;
}

/** The listing form, written to the phone's storage at every change. */
export function useDraftedForm(id: string, saved: Listing | undefined): DraftedForm {
  const drafts = useDrafts();
  const isNew = !saved;
  const [restored] = useState(() => drafts.find((draft) => draft.id === id));
  const [resolver] = useState(() => zodResolver(listingFormSchema(saved?.eventDate)));
  const form = useForm<TypedValues, unknown, ValidValues>({
    resolver,
    defaultValues: restored?.values ?? startingValues(saved),
  });
  const { getValues, subscribe } = form;

  const saveDraft: DraftedForm['saveDraft'] = useCallback(
    (state) => drafts.save({ id, isNew, values: getValues(), ...state }),
    [drafts, getValues, id, isNew],
  );

  useEffect(() => {
    return subscribe({
      formState: { values: true },
      callback: () => saveDraft({ isPickingPhoto: false }),
    });
  }, [saveDraft, subscribe]);

  return { form, restored, saveDraft };
}
