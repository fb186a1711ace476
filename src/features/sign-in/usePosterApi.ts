import { createPosterApi, type PosterApi } from '@/api';
import { useDevice } from '@/native';
import { useSession, useSessionStore } from './session';

/** A 401 from any of these calls ends the session, and `PosterOnly` then shows sign-in. */
export function usePosterApi(): PosterApi {
  const device = useDevice();
  const store = useSessionStore();
  const token = useSession()?.token ?? '';

  return createPosterApi(device, token, () => {
    const isStillCurrent = store.getState().session?.token === token;
    if (isStillCurrent) store.setState({ session: null });
  });
}
