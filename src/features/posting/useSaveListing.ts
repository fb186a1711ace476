import { isAboutField, toCallFailure } from '@/api';
import { useSubmit, type Write } from '@/features/failures';
import { usePosterApi } from '@/features/sign-in';
import { useLeaveScreen } from '@/lib/goBack';
import { showToast } from '@/ui';
import { OUTSIDE_IRELAND_MESSAGE, type ListingFields } from '@lorg/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { useDrafts } from './drafts';
import type { EditorForm, NewPhoto } from './formValues';
import { reflectSaved } from './ownListings';

const UPLOAD_FAILED = 'The photo did not upload.';

interface Target {
  id: string;
  isNew: boolean;
  isAbroad: boolean;
}

export interface Saving {
  save: Write;
  /** Why the photo's upload failed, while the poster has yet to choose what to do about it. */
  uploadProblem: string | null;
  saveWithoutPhoto: () => void;
}

export function useSaveListing(form: EditorForm, { id, isNew, isAbroad }: Target): Saving {
  const api = usePosterApi();
  const queryClient = useQueryClient();
  const drafts = useDrafts();
  const leave = useLeaveScreen();
  const upload = useMutation({
    mutationFn: (photo: NewPhoto) => api.uploadPhoto(photo),
    onError: () => AccessibilityInfo.announceForAccessibility(UPLOAD_FAILED),
  });

  /** A second try reuses the first one's upload. Null means that the upload failed. */
  async function keyFor(photo: NewPhoto): Promise<string | null> {
    const earlier = upload.variables?.photoUri === photo.photoUri ? upload.data : undefined;
    const uploaded = earlier ?? (await upload.mutateAsync(photo).catch(() => null));
    return uploaded?.photoKey ?? null;
  }

  function forgetExpiredUpload(error: unknown): never {
    if (isAboutField(error, 'photoKey')) upload.reset();
    throw error;
  }

  async function send(fields: ListingFields): Promise<void> {
    const request = isNew ? api.createListing(id, fields) : api.changeListing(id, fields);
    reflectSaved(queryClient, await request.catch(forgetExpiredUpload));
    drafts.discard(id);
    showToast(isNew ? 'Your listing is live' : 'Changes saved');
    leave();
  }

  const submit = useSubmit(form, async ({ newPhoto, ...fields }) => {
    if (!newPhoto) return send(fields);
    const photoKey = await keyFor(newPhoto);
    if (photoKey) await send({ ...fields, photoKey });
  });

  const refuse = () => showToast(OUTSIDE_IRELAND_MESSAGE);
  const save = isAbroad ? { ...submit, onPress: refuse } : submit;

  function saveWithoutPhoto(): void {
    upload.reset();
    form.setValue('newPhoto', null);
    save.onPress();
  }

  return {
    save,
    saveWithoutPhoto,
    uploadProblem: upload.error && `${UPLOAD_FAILED} ${toCallFailure(upload.error).message}`,
  };
}
