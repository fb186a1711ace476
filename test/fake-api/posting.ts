import {
  chosenIdSchema,
  listingChangesSchema,
  listingFieldsSchema,
  OUTSIDE_IRELAND_MESSAGE,
  placeQuerySchema,
} from '@lorg/contract';
import express from 'express';
import { randomUUID } from 'node:crypto';
import { fakeGeocoder } from '../../dev/fakeGeocoder.ts';
import { requirePosterId } from './signIn.ts';
import {
  addListing,
  badField,
  charge,
  listingGone,
  newestFirst,
  photoUrls,
  refusal,
  toListing,
} from './store.ts';

function requirePlace(pin) {
  const place = fakeGeocoder(pin);
  if (!place) throw badField('lat', OUTSIDE_IRELAND_MESSAGE);
  return place;
}

function requireOwnListing(store, request, id) {
  const posterId = requirePosterId(store, request);
  const row = store.listings.find((listing) => listing.id === id);
  if (!row) throw listingGone();
  if (row.ownerId !== posterId) {
    throw refusal(403, 'forbidden', 'Only the person who posted this listing can change it');
  }
  return row;
}

function editListing(store, request, id) {
  const row = requireOwnListing(store, request, id);
  if (row.status === 'removed') {
    throw refusal(409, 'conflict', 'This listing was removed, so it cannot be changed');
  }
  const changes = listingChangesSchema(row.eventDate).parse(request.body);
  requirePlace({ ...row, ...changes });
  return toListing(Object.assign(row, changes, { updatedAt: new Date() }));
}

export function addPostingRoutes(app, store) {
  app.get('/places/lookup', (request, response) => {
    response.json(requirePlace(placeQuerySchema.parse(request.query)));
  });

  app.get('/me/listings', (request, response) => {
    const posterId = requirePosterId(store, request);
    const own = store.listings.filter((row) => row.ownerId === posterId);
    response.json({ listings: own.sort(newestFirst).map(toListing) });
  });

  app.post('/photos', express.raw({ type: 'multipart/form-data' }), (request, response) => {
    charge(store, 'uploadsPerPoster', requirePosterId(store, request));
    const photoKey = randomUUID();
    response.status(201).json({ photoKey, ...photoUrls(photoKey) });
  });

  app.post('/listings', (request, response) => {
    const ownerId = requirePosterId(store, request);
    const id = chosenIdSchema.parse(request.body).id ?? randomUUID();
    if (store.usedListingIds.has(id)) return response.json(editListing(store, request, id));

    const fields = listingFieldsSchema().parse(request.body);
    requirePlace(fields);
    charge(store, 'listingsPerPoster', ownerId);
    response.status(201).json(toListing(addListing(store, { ...fields, id, ownerId })));
  });

  app.patch('/listings/:id', (request, response) => {
    response.json(editListing(store, request, request.params.id));
  });

  app.delete('/listings/:id', (request, response) => {
    const own = requireOwnListing(store, request, request.params.id);
    store.listings = store.listings.filter((row) => row !== own);
    response.status(204).end();
  });
}
