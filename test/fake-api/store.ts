import { describeWait, RATE_LIMITS } from '@lorg/contract';
import { randomUUID } from 'node:crypto';

const PUBLIC_URL = 'https://lorg.test';

export function emptyStore() {
  return {
    listings: [],
    usedListingIds: new Set(),
    messages: [],
    feedback: [],
    codes: new Map(),
    posterIds: new Map(),
    sessions: new Map(),
    usage: new Map(),
  };
}

export function refusal(status, code, message, extras = {}) {
  return Object.assign(new Error(message), { status, code, ...extras });
}

export function badField(field, message) {
  return refusal(400, 'bad_input', message, { fields: { [field]: message } });
}

export function photoUrls(key) {
  return {
    photoUrl: key && `${PUBLIC_URL}/photos/${key}.jpg`,
    thumbUrl: key && `${PUBLIC_URL}/photos/${key}-thumb.jpg`,
  };
}

export function addListing(store, fields) {
  const now = new Date();
  const blanks = { petName: null, breed: null, contactPhone: null, photoKey: null };
  const row = {
    id: randomUUID(),
    status: 'active',
    createdAt: now,
    updatedAt: now,
    ...blanks,
    ...fields,
  };
  store.listings.push(row);
  store.usedListingIds.add(row.id);
  return row;
}

export function toListing({ ownerId, ...row }) {
  return { ...row, ...photoUrls(row.photoKey), webUrl: `${PUBLIC_URL}/l/${row.id}` };
}

export function newestFirst(first, second) {
  return second.createdAt - first.createdAt || second.id.localeCompare(first.id);
}

export function listingGone() {
  return refusal(404, 'not_found', 'This listing is no longer available');
}

export function requirePublicListing(store, id) {
  const row = store.listings.find((listing) => listing.id === id && listing.status !== 'removed');
  if (!row) throw listingGone();
  return row;
}

export function charge(store, limit, subject) {
  const { count, seconds } = RATE_LIMITS[limit];
  const key = `${limit} ${subject}`;
  const used = store.usage.get(key) ?? 0;
  if (used >= count) {
    const message = `Too many requests. Try again in ${describeWait(seconds)}.`;
    throw refusal(429, 'rate_limited', message, { headers: { 'retry-after': seconds } });
  }
  store.usage.set(key, used + 1);
}
