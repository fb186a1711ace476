import { createSavedStore, oncePerDevice } from '@/native';
import { sessionSchema, type Session } from '@lorg/contract';
import { z } from 'zod';
import { useStore } from 'zustand';

const schema = z.object({ session: sessionSchema.nullable() });

export const useSessionStore = oncePerDevice(({ secrets, preferences }) => {
  const store = createSavedStore(secrets, { name: 'session', schema, initial: { session: null } });
  // The iOS keychain outlives the app, and a new install must not start as its last user.
  if (!preferences.getItem('hasRunBefore')) store.setState({ session: null });
  preferences.setItem('hasRunBefore', 'yes');
  return store;
});

export function useSession(): Session | null {
  return useStore(useSessionStore()).session;
}
