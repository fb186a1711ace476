import { OnlineButton, useWrite } from '@/features/failures';
import { usePosterApi } from '@/features/sign-in';
import { useLeaveScreen } from '@/lib/goBack';
import { showToast, useConfirmation } from '@/ui';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { useDrafts } from './drafts';
import { reflectDeleted, reflectSaved } from './ownListings';

export function ReuniteButton({ id }: { id: string }): ReactNode {
  const api = usePosterApi();
  const queryClient = useQueryClient();
  const leave = useLeaveScreen();

  const reunite = useWrite(async () => {
    reflectSaved(queryClient, await api.changeListing(id, { status: 'reunited' }));
    showToast('Marked as reunited. Great news!');
    leave();
  });

  const confirmation = useConfirmation({
    question: 'Is this pet home?',
    consequence:
      'The listing leaves the map and search for good. Its link will show that the pet is reunited.',
    action: { label: 'Yes, reunited', onPress: reunite.onPress },
  });

  return (
    <>
      <OnlineButton
        label="Mark reunited"
        icon="heart-outline"
        look="tinted"
        isBusy={reunite.isBusy}
        onPress={confirmation.ask}
      />
      {confirmation.sheet}
    </>
  );
}

export function DeleteButton({ id }: { id: string }): ReactNode {
  const api = usePosterApi();
  const queryClient = useQueryClient();
  const drafts = useDrafts();
  const leave = useLeaveScreen();

  const remove = useWrite(async () => {
    await api.deleteListing(id);
    leave();
    drafts.discard(id);
    reflectDeleted(queryClient, [id]);
    showToast('Listing deleted');
  });

  const confirmation = useConfirmation({
    question: 'Delete this listing?',
    consequence: 'Its photo and its link go too. This cannot be undone.',
    action: { label: 'Delete listing', look: 'danger', onPress: remove.onPress },
  });

  return (
    <>
      <OnlineButton
        label="Delete"
        look="quietDanger"
        isBusy={remove.isBusy}
        onPress={confirmation.ask}
      />
      {confirmation.sheet}
    </>
  );
}
