import { chosenIdSchema, listingPathSchema } from '@lorg/contract';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { requireSession } from '../auth/sessions.ts';
import { inTransaction } from '../db/connection.ts';
import { listings } from '../db/tables/listings.ts';
import { toOwnerView } from '../listings/view.ts';
import { purgePhotos } from '../photos/purge.ts';
import type { Services } from '../services.ts';
import { claimListingId, deleteListings, findOwnListings, lockOwnListing } from './queries.ts';
import { createListing, editListing } from './saveListing.ts';

export async function postingRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const { db, geocoder, config } = services;

  app.get('/me/listings', async (request, reply) => {
    const { posterId } = await requireSession(db, request);
    const rows = await findOwnListings(db, posterId);
    // A phone's HTTP cache would keep the reply after its user signs out.
    reply.header('cache-control', 'no-store');
    return { listings: rows.map((row) => toOwnerView(row, config.PUBLIC_URL)) };
  });

  app.post('/listings', async (request, reply) => {
    const { posterId } = await requireSession(db, request);
    const id = chosenIdSchema.parse(request.body).id ?? randomUUID();
    const { isNew, row } = await inTransaction(db, async (transaction) => {
      const isNew = await claimListingId(transaction, id);
      const save = isNew ? createListing : editListing;
      return {
        isNew,
        row: await save(transaction, geocoder, { id, posterId, body: request.body }),
      };
    });
    await purgePhotos(services, request.log);
    return reply.code(isNew ? 201 : 200).send(toOwnerView(row, config.PUBLIC_URL));
  });

  app.patch('/listings/:id', async (request) => {
    const { posterId } = await requireSession(db, request);
    const { id } = listingPathSchema.parse(request.params);
    const row = await inTransaction(db, (transaction) =>
      editListing(transaction, geocoder, { id, posterId, body: request.body }),
    );
    await purgePhotos(services, request.log);
    return toOwnerView(row, config.PUBLIC_URL);
  });

  app.delete('/listings/:id', async (request, reply) => {
    const { posterId } = await requireSession(db, request);
    const { id } = listingPathSchema.parse(request.params);
    await inTransaction(db, async (transaction) => {
      await lockOwnListing(transaction, id, posterId);
      await deleteListings(transaction, eq(listings.id, id));
    });
    await purgePhotos(services, request.log);
    return reply.code(204).send();
  });
}
