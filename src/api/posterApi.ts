import type { Device } from '@/native';
import type { Listing, ListingChanges, ListingFields, UploadedPhoto } from '@lorg/contract';
import type { AxiosRequestConfig } from 'axios';
import { isGone, toCallFailure } from './CallFailure';
import { callServer } from './callServer';
import { listingPath } from './publicApi';

/** A photo can take over half a minute on one bar, and Android times the whole upload. */
const UPLOAD_TIMEOUT_MS = 120_000;

export interface PosterApi {
  ownListings(signal?: AbortSignal): Promise<{ listings: Listing[] }>;
  uploadPhoto(files: { photoUri: string; thumbnailUri: string }): Promise<UploadedPhoto>;
  createListing(id: string, fields: ListingFields): Promise<Listing>;
  changeListing(id: string, changes: ListingChanges): Promise<Listing>;
  deleteListing(id: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** A retried delete finds nothing when only the first one's reply was lost. */
function acceptAlreadyGone(error: unknown): void {
  if (!isGone(error)) throw error;
}

export function createPosterApi(device: Device, token: string, onSignedOut: () => void): PosterApi {
  async function send<Reply>(
    method: string,
    url: string,
    request: AxiosRequestConfig = {},
  ): Promise<Reply> {
    try {
      return await callServer(device, {
        method,
        url,
        headers: { Authorization: `Bearer ${token}` },
        ...request,
      });
    } catch (error) {
      if (toCallFailure(error).kind === 'signedOut') onSignedOut();
      throw error;
    }
  }

  return {
    ownListings: (signal) => send('GET', '/me/listings', { signal }),
    async uploadPhoto({ photoUri, thumbnailUri }) {
      const form = new FormData();
      await device.photos.appendToForm(form, 'photo', photoUri);
      await device.photos.appendToForm(form, 'thumbnail', thumbnailUri);
      return send('POST', '/photos', { data: form, timeout: UPLOAD_TIMEOUT_MS });
    },
    createListing: (id, fields) => send('POST', '/listings', { data: { ...fields, id } }),
    changeListing: (id, changes) => send('PATCH', listingPath(id), { data: changes }),
    deleteListing: (id) => send<void>('DELETE', listingPath(id)).catch(acceptAlreadyGone),
    // Without a body, axios labels a POST as a form, which the server does not take.
    signOut: () => send('POST', '/auth/sign-out', { data: {} }),
    deleteAccount: () => send('DELETE', '/me'),
  };
}
