import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

const SLOW_MS = 250;

interface Failure {
  kind: string;
  code?: unknown;
  frames?: string[];
  cause?: Failure;
}

/** Leaves out the message: a database's quotes its parameters, and SMTP's quotes the recipient. */
export function describeFailure(error: unknown): Failure {
  if (!(error instanceof Error)) return { kind: typeof error };
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    kind: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: stackLines.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    cause: error.cause ? describeFailure(error.cause) : undefined,
  };
}

/** Whoever logs an error under `err`, a plugin included, logs it without its message. */
export const DISCREET_SERIALIZERS: Record<string, (value: unknown) => unknown> = {
  err: describeFailure,
};

/** Names a request by its route, never its URL or sender: bounds show where someone lives. */
export class RouteLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    // Every pan of every map is a read, and a line for each would bury the rest.
    const isRoutineRead =
      request.method === 'GET' && reply.statusCode < 400 && reply.elapsedTime < SLOW_MS;
    if (isRoutineRead) return;

    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
  }
}
