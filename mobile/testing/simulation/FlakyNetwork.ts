import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { connectionLost, deliver, type MemoryServer } from '../MemoryServer';
import type { Dice } from './Dice';
import type { Ledger } from './Ledger';

/** Carries requests and replies only when told to, in any order, and loses or repeats some. */
export class FlakyNetwork {
  isHealed = false;
  private readonly underway = new Set<() => void>();

  constructor(
    private readonly server: MemoryServer,
    private readonly ledger: Ledger,
    private readonly dice: Dice,
  ) {}

  /** A request outlives the app that sent it, but a dead app hears no reply. */
  adapterFor(phone: string, isAlive: () => boolean): AxiosAdapter {
    return config =>
      new Promise((resolve, reject) => {
        const giveUp = (): void => this.later(() => isAlive() && reject(connectionLost(config)));
        const arrive = (): void => {
          const reply = this.handle(phone, config);
          if (this.mishap(0.2)) {
            giveUp();
          } else {
            this.later(() => isAlive() && deliver(reply).then(resolve, reject));
          }
        };
        if (!isAlive()) {
          return;
        }
        if (this.mishap(0.1)) {
          giveUp();
          return;
        }
        this.later(arrive);
        // A time-out while the request is still on its way, and a request that arrives twice.
        [giveUp, () => this.later(arrive)].forEach(trouble => this.mishap(0.1) && trouble());
      });
  }

  /** Moves one message along. False if there is none. */
  step(): boolean {
    const event = this.dice.pick([...this.underway]);
    if (event) {
      this.underway.delete(event);
      event();
    }
    return event !== undefined;
  }

  private later(event: () => void): void {
    this.underway.add(() => event());
  }

  private mishap(probability: number): boolean {
    return !this.isHealed && this.dice.chance(probability);
  }

  private handle(phone: string, config: InternalAxiosRequestConfig): AxiosResponse {
    if (this.mishap(0.04)) {
      const data = { code: 'busy', message: 'Try again.' };
      return {
        status: this.dice.chance(0.5) ? 429 : 503,
        statusText: '',
        headers: {},
        config,
        data,
      };
    }
    const { rows } = this.server.itineraries;
    const before = new Map(rows);
    const reply = this.server.handle(config);
    this.ledger.noteHandled(phone, reply, before, rows);
    return reply;
  }
}
