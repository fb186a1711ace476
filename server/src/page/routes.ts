import helmet from '@fastify/helmet';
import { capitalise, factsOf, headlineOf, listingPathSchema, type Listing } from '@lorg/contract';
import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';
import { findPublicListing } from '../listings/queries.ts';
import { toPublicView } from '../listings/view.ts';
import { serverPath } from '../paths.ts';
import type { Services } from '../services.ts';

const templates = new Eta({ views: serverPath('views'), cache: true });

/** Hands the template only what it may show, which leaves out the poster's name and number. */
function renderListing(listing: Listing): string {
  const { id, description, photoUrl, webUrl } = listing;
  const isReunited = listing.status === 'reunited';
  return templates.render('listing', {
    title: isReunited ? `Reunited: ${headlineOf(listing)}` : headlineOf(listing),
    badge: capitalise(isReunited ? listing.status : listing.type),
    facts: factsOf(listing),
    appUrl: `lorg://listing/${id}`,
    description,
    photoUrl,
    webUrl,
  });
}

export async function pageRoutes(app: FastifyInstance, { db, config }: Services): Promise<void> {
  const directives = {
    defaultSrc: ["'none'"],
    imgSrc: [new URL(config.PUBLIC_URL).origin],
    styleSrc: ["'unsafe-inline'"],
  };
  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives } });

  app.get('/l/:id', async (request, reply) => {
    const { data: path } = listingPathSchema.safeParse(request.params);
    const row = path && (await findPublicListing(db, path.id));
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache');
    if (!row) return reply.code(404).send(templates.render('gone', {}));
    return renderListing(toPublicView(row, config.PUBLIC_URL));
  });
}
