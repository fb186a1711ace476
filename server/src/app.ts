import compress from '@fastify/compress';
import fastify, { type FastifyInstance, type FastifyLoggerOptions } from 'fastify';
import { authRoutes } from './auth/routes.ts';
import { contactRoutes } from './contact/routes.ts';
import { feedbackRoutes } from './feedback/routes.ts';
import { replyWithError } from './http/errorReply.ts';
import { healthRoutes } from './http/health.ts';
import { notFound } from './http/HttpError.ts';
import { DISCREET_SERIALIZERS, RouteLog } from './http/logging.ts';
import { listingRoutes } from './listings/routes.ts';
import { matchRoutes } from './matches/routes.ts';
import { pageRoutes } from './page/routes.ts';
import { photoRoutes } from './photos/routes.ts';
import { placeRoutes } from './places/routes.ts';
import { postingRoutes } from './posting/routes.ts';
import { searchRoutes } from './search/routes.ts';
import type { Services } from './services.ts';

const JSON_BODY_MAX_BYTES = 64 * 1024;
/** Up to this size, compressing in one call takes less time and memory than a stream. */
const FULL_MAP_BYTES = 96 * 1024;
/** A little longer than the app allows for an upload. */
const REQUEST_TIMEOUT_MS = 130_000;

const SUBJECTS = [
  healthRoutes,
  searchRoutes,
  listingRoutes,
  matchRoutes,
  photoRoutes,
  placeRoutes,
  authRoutes,
  postingRoutes,
  contactRoutes,
  feedbackRoutes,
  pageRoutes,
];

export type LoggerOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

export function buildApp(services: Services, logger: LoggerOptions = {}): FastifyInstance {
  const app = fastify({
    logger: { ...logger, serializers: DISCREET_SERIALIZERS },
    logController: new RouteLog(),
    bodyLimit: JSON_BODY_MAX_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: (_address, hop) => hop < services.config.TRUST_PROXY,
    frameworkErrors: replyWithError,
  });

  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw notFound('There is nothing at this address');
  });
  app.addHook('preClose', async () => {
    // Closing ends only idle connections. This ends each busy one too, once it has its reply.
    app.server.keepAliveTimeout = 1;
  });
  app.register(compress, {
    encodings: ['gzip'],
    syncThreshold: FULL_MAP_BYTES,
    globalDecompression: false,
  });
  for (const routes of SUBJECTS) app.register(routes, services);
  return app;
}
