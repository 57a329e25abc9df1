export class Counters {
  readonly counts: Record<string, number> = {};

  increment(name: string) {
    this.counts[name] = this.getCount(name) + 1;
  }

  getCount(name: string) {
    return this.counts[name] ?? 0;
  }
}
