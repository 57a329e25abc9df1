import type { Clock } from '@zoji/server/context';

/** Follows system time until it is frozen. */
export class AdjustableClock {
  private frozenAt: number | null = null;

  readonly getTime: Clock = () => this.frozenAt ?? Date.now();

  /** Freezes the clock at `instant`. Null returns it to system time. */
  setTime(instant: number | null): void {
    this.frozenAt = instant;
  }
}
