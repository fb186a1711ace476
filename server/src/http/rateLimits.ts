import { describeWait, RATE_LIMITS, type RateLimitName } from '@lorg/contract';
import { getTableName } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { hash } from 'node:crypto';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Connection } from '../db/connection.ts';
import { rateLimits } from '../db/tables/rateLimits.ts';
import { HttpError } from './HttpError.ts';

/** One use of a limit by its subject: an address, a poster, a listing or a device. */
export type Charge = [limit: RateLimitName, subject: string];

function limiterFor(transaction: Connection, limit: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: transaction.$client,
    storeType: 'client',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit,
    points: RATE_LIMITS[limit].count,
    duration: RATE_LIMITS[limit].seconds,
  });
}

function tooManyRequests(waitMs: number): HttpError {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const message = `Too many requests. Try again in ${describeWait(seconds)}.`;
  return new HttpError(
    429,
    { code: 'rate_limited', message },
    { headers: { 'retry-after': String(seconds) } },
  );
}

/** Charges inside the caller's transaction, so that a refused or failed request costs nothing. */
export async function charge(transaction: Connection, charges: Charge[]): Promise<void> {
  const waits: number[] = [];
  for (const [limit, subject] of charges) {
    const usage = await limiterFor(transaction, limit).penalty(hash('sha256', subject));
    if (usage.consumedPoints > RATE_LIMITS[limit].count) waits.push(usage.msBeforeNext);
  }
  if (waits.length > 0) throw tooManyRequests(Math.max(...waits));
}

export async function refund(transaction: Connection, charges: Charge[]): Promise<void> {
  for (const [limit, subject] of charges) {
    await limiterFor(transaction, limit).reward(hash('sha256', subject));
  }
}

/** The sender's IP address. An IPv6 subscriber holds a whole /64, so that counts as one. */
export function networkOf({ ip }: FastifyRequest): string {
  const isIPv6 = ipaddr.IPv6.isValid(ip) && !ipaddr.IPv6.parse(ip).isIPv4MappedAddress();
  return isIPv6 ? ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString() : ip;
}
