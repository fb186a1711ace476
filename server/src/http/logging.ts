import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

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

/** One line a request, with its route but not its URL or sender: bounds show where someone lives. */
export class RouteLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
  }
}
