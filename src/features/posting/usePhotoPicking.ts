import { useDevice, type PhotoOrigin } from '@/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { preparePhoto } from './preparePhoto';
import type { DraftedForm } from './useDraftedForm';

export interface PhotoPicking {
  pick: (origin: PhotoOrigin) => void;
  isBusy: boolean;
  hasFailed: boolean;
  denied: PhotoOrigin[];
  allowInSettings: () => void;
}

export function usePhotoPicking({ form, restored, saveDraft }: DraftedForm): PhotoPicking {
  const { photos, openSettings } = useDevice();
  const [denied, setDenied] = useState<PhotoOrigin[]>([]);

  async function takePhotoFrom(origin: PhotoOrigin | 'interrupted'): Promise<void> {
    const outcome = await (origin === 'interrupted' ? photos.recoverPick() : photos.pick(origin));
    if (outcome === 'denied' && origin !== 'interrupted') setDenied([...denied, origin]);
    if (typeof outcome === 'object') {
      form.setValue('newPhoto', await preparePhoto(photos, outcome.uri));
    }
  }

  const {
    mutate: pick,
    isPending,
    isError,
  } = useMutation({
    mutationFn: takePhotoFrom,
    // A recovery is not marked, or a photo that crashed the app would do so at every launch.
    onMutate: (origin) => saveDraft({ isPickingPhoto: origin !== 'interrupted' }),
    onSettled: () => saveDraft({ isPickingPhoto: false }),
  });

  useEffect(() => {
    if (restored?.isPickingPhoto) pick('interrupted');
  }, [pick, restored]);

  function allowInSettings(): void {
    setDenied([]);
    openSettings('app');
  }

  return { pick, isBusy: isPending, hasFailed: isError, denied, allowInSettings };
}
