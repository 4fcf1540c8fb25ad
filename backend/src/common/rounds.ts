import { setImmediate } from 'node:timers/promises';

/** Work that a timer repeats: one round at a time, which a shutdown ends between two steps. */
export class Rounds {
  private current: Promise<void> | undefined;
  private stopped = false;

  constructor(private readonly round: () => Promise<void>) {}

  /** Starts a round, or joins the one under way. */
  async run(): Promise<void> {
    if (this.stopped) return;
    await (this.current ??= this.round().finally(() => (this.current = undefined)));
  }

  /** Call it between steps. It lets other requests run, and is false once the server is stopping. */
  async goesOn(): Promise<boolean> {
    await setImmediate();
    return !this.stopped;
  }

  async stop(): Promise<void> {
    this.stopped = true;
    // Whoever started the round reports its failure.
    await this.current?.catch(() => undefined);
  }
}
