import { KEYS } from '@/api';
import { useWrite } from '@/features/failures';
import { reflectDeleted, useDraftStore } from '@/features/posting';
import { usePosterApi, useSessionStore } from '@/features/sign-in';
import { RowCard, showToast, useConfirmation } from '@/ui';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode } from 'react';
import { MenuRow } from './MenuRow';

export function AccountRows(): ReactNode {
  const api = usePosterApi();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();
  const draftStore = useDraftStore();

  function clearFromPhone(): void {
    sessionStore.setState({ session: null });
    draftStore.setState({ drafts: [] });
    queryClient.removeQueries({ queryKey: [KEYS.ownListings] });
  }

  function signOut(): void {
    // This must work offline too. The phone forgets the only copy of the token either way.
    api.signOut().catch(() => {});
    clearFromPhone();
    showToast('Signed out');
  }

  const deleteAccount = useWrite(async () => {
    const { listings } = await api.ownListings();
    await api.deleteAccount();
    clearFromPhone();
    reflectDeleted(
      queryClient,
      listings.map(({ id }) => id),
    );
    showToast('Your account is deleted');
  });

  const confirmation = useConfirmation({
    question: 'Delete your account?',
    consequence: 'Your listings, photos and messages go with it. This cannot be undone.',
    action: { label: 'Delete my account', look: 'danger', onPress: deleteAccount.onPress },
  });

  return (
    <>
      <RowCard>
        <MenuRow label="Sign out" icon="log-out-outline" onPress={signOut} />
        <MenuRow
          label="Delete account"
          icon="trash-outline"
          tone="lost"
          needsConnection
          isBusy={deleteAccount.isBusy}
          onPress={confirmation.ask}
        />
      </RowCard>
      {confirmation.sheet}
    </>
  );
}
