import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Job, type Runner, type Task } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { relayMessage } from '../contact/relay.ts';
import { mailFeedback } from '../feedback/mail.ts';
import { describeFailure } from '../http/logging.ts';
import type { Services } from '../services.ts';
import { cleanUp } from './cleanUp.ts';
import type { DeliveryTask } from './enqueue.ts';

const CLEAN_UP_HOURLY = '17 * * * * clean_up ?max=1';
const JOBS_AT_ONCE = 3;
const RESTART_DELAY_MS = 2000;

const deliverySchema = z.object({ id: z.string() });

function rowIdOf(job: Job): string {
  return deliverySchema.parse(job.payload).id;
}

/** The worker logs and stores whatever a task throws, so a failure first loses its message. */
function discreet(work: (job: Job) => Promise<void>): Task {
  return (_payload, { job }) =>
    work(job).catch((error: unknown) => {
      throw new Error(JSON.stringify(describeFailure(error)));
    });
}

function problemsOnly(log: FastifyBaseLogger): Logger {
  return new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
  });
}

function startRunner(services: Services, log: FastifyBaseLogger): Promise<Runner> {
  const taskList: Record<DeliveryTask | 'clean_up', Task> = {
    relay_message: discreet((job) => relayMessage(services, rowIdOf(job), job)),
    mail_feedback: discreet((job) => mailFeedback(services, rowIdOf(job), job)),
    clean_up: discreet(() => cleanUp(services, log)),
  };

  return run({
    pgPool: services.db.$client,
    taskList,
    crontab: CLEAN_UP_HOURLY,
    concurrency: JOBS_AT_ONCE,
    logger: problemsOnly(log),
    noHandleSignals: true,
  });
}

/** Runs jobs until the signal aborts. A runner can stop itself in an outage, so another follows it. */
export async function runJobs(
  services: Services,
  log: FastifyBaseLogger,
  signal: AbortSignal,
): Promise<void> {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(services, log);
      await Promise.race([runner.promise, aborted]);
      if (signal.aborted) await runner.stop();
    } catch (error) {
      log.error({ err: error }, 'the job runner failed');
    }
    await Promise.race([setTimeout(RESTART_DELAY_MS), aborted]);
  }
}
