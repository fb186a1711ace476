import type { Fix, PositionRefusal, PositionSource } from '@/native';
import { createStore, type StoreApi } from 'zustand';
import { after, watchForFix, type StartDelays } from './watchForFix';

export type PositionProblem = PositionRefusal | 'noFix';

export interface Position {
  status: 'idle' | 'searching' | 'found' | PositionProblem;
  /** Until the status is "found", this is at best a fix from the last few minutes. */
  fix: Fix | null;
}

const RECENT_FIX_MS = 5 * 60_000;
const PATIENCE_MS = 10_000;
const GIVE_UP_MS = 60_000;

interface Plan {
  delays: StartDelays;
  /** A rougher fix is used, but the search goes on. */
  goodEnoughMetres: number;
}

/** Balanced accuracy uses the network and Wi-Fi, but on Android seldom GPS. High accuracy does. */
const PLANS = {
  quick: { delays: { balanced: 0, high: 3000 }, goodEnoughMetres: Infinity },
  precise: { delays: { balanced: 3000, high: 0 }, goodEnoughMetres: 100 },
};
const NO_DELAYS = { balanced: 0, high: 0 };

export function problemOf({ status, fix }: Position): PositionProblem | null {
  if (fix || status === 'idle' || status === 'searching' || status === 'found') return null;
  return status;
}

/** Finds the phone's position, for every screen that needs it. */
export class Locator {
  readonly store: StoreApi<Position> = createStore<Position>(() => ({ status: 'idle', fix: null }));
  private attempt: AbortController | null = null;
  private lastPlan: Plan = PLANS.quick;

  constructor(private readonly source: PositionSource) {}

  /** Asks for permission if need be. Resolves at a fresh fix, at a refusal, or after 10 s. */
  locate(plan: 'quick' | 'precise' = 'quick'): Promise<Position> {
    this.search(PLANS[plan], { mayAsk: true });

    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe((position) => {
        if (position.status === 'searching') return;
        unsubscribe();
        resolve(position);
      });
    });
  }

  /** For when the app comes back, since its user may have travelled or changed a setting. */
  resume(): void {
    const { status } = this.store.getState();
    if (status === 'idle' || this.attempt) return;
    const wasInterrupted = status === 'searching';
    this.search(wasInterrupted ? this.lastPlan : PLANS.quick, { mayAsk: false });
  }

  stop(): void {
    this.attempt?.abort();
    this.attempt = null;
  }

  private async search(plan: Plan, permission: { mayAsk: boolean }): Promise<void> {
    this.stop();
    this.lastPlan = plan;
    this.attempt = new AbortController();
    const { signal } = this.attempt;
    this.store.setState({ status: 'searching' });

    const access = await this.source.access(permission).catch(() => 'noFix' as const);
    if (signal.aborted) return;
    if (access === 'ready') await this.listen(plan, signal);
    else if (access === 'gpsOnly') await this.listen({ ...plan, delays: NO_DELAYS }, signal);
    else this.finish({ status: access, fix: null });
  }

  private async listen(plan: Plan, signal: AbortSignal): Promise<void> {
    watchForFix(this.source, plan.delays, signal, (fix) => {
      if ((fix.accuracyMetres ?? 0) <= plan.goodEnoughMetres) this.finish({ status: 'found', fix });
      else this.store.setState({ fix });
    });
    after(PATIENCE_MS, signal, () => this.store.setState({ status: 'noFix' }));
    after(GIVE_UP_MS, signal, () => this.stop());

    const recent = await this.source.lastFix(RECENT_FIX_MS).catch(() => null);
    if (!signal.aborted) this.store.setState({ fix: recent });
  }

  private finish(position: Position): void {
    this.stop();
    this.store.setState(position);
  }
}
