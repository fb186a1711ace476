import { listingFields } from './samples.ts';

/** Signs in the way the app does, with the code from the inbox, and returns that poster's client. */
export async function signIn(api, email = 'mary@example.ie') {
  await api.post('/auth/code', { email });
  const code = api.inbox.lastCodeFor(email.trim().toLowerCase());
  const { body: session } = await api.post('/auth/verify', { email, code });
  const client = api.withHeaders({ authorization: `Bearer ${session.token}` });

  return {
    ...session,
    ...client,
    postListing: (fields = {}) => client.post('/listings', listingFields(fields)),
    upload(files) {
      const form = new FormData();
      for (const [name, bytes] of Object.entries(files)) {
        form.append(name, new Blob([bytes], { type: 'image/jpeg' }), `${name}.jpg`);
      }
      return client.post('/photos', form);
    },
  };
}
