import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDrafts } from './drafts';

/** Android may end the app to make room for the camera. The next launch goes back to that form. */
export function useReturnToInterruptedForm(): void {
  const drafts = useDrafts();
  const [interrupted] = useState(() => drafts.find((draft) => draft.isPickingPhoto));

  useEffect(() => {
    if (!interrupted) return;
    router.navigate('/post');
    router.navigate(interrupted.isNew ? '/new-listing' : `/listing/${interrupted.id}/edit`);
  }, [interrupted]);
}
