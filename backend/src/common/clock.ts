/** The server's one source of the time, so that tests can move it. */
export class Clock {
  now(): Date {
    return new Date();
  }

  /** Now, or `offsetMs` from now, as instants are stored and sent. */
  instant(offsetMs: number = 0): string {
    return new Date(this.now().getTime() + offsetMs).toISOString();
  }
}
