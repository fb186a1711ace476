import type { Accuracy, Fix, PositionSource } from '@/native';

/** How long after the start each accuracy's watch begins. */
export type StartDelays = Record<Accuracy, number>;

/** Runs `action` after a delay, unless the signal aborts first. */
export function after(delayMs: number, signal: AbortSignal, action: () => void): void {
  const timer = setTimeout(action, delayMs);
  signal.addEventListener('abort', () => clearTimeout(timer));
}

/** Reports fixes until the signal aborts, which also stops a watch that is still starting. */
export function watchForFix(
  source: PositionSource,
  delays: StartDelays,
  signal: AbortSignal,
  onFix: (fix: Fix) => void,
): void {
  function report(fix: Fix): void {
    if (!signal.aborted) onFix(fix);
  }

  async function watch(accuracy: Accuracy): Promise<void> {
    // A watch that cannot start gives no fix, and the other one still may.
    const stop = await source.watch(accuracy, report).catch(() => null);
    if (signal.aborted) stop?.();
    else signal.addEventListener('abort', () => stop?.());
  }

  after(delays.balanced, signal, () => watch('balanced'));
  after(delays.high, signal, () => watch('high'));
}
