import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

const THIS_COMPUTER = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** A browser needs CORS to call the API. A phone does not, so the real server has none. */
export function allowPreview(app: FastifyInstance): void {
  app.register(cors, {
    origin: THIS_COMPUTER,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
}
