import type { ItineraryKind, Plan } from '@trip-planner/rules';
import type { DraftProblem } from './draftFormat';

export interface SaveRequest {
  /** The request may leave only under this account's token. */
  accountId: string;
  id: string;
  kind: ItineraryKind;
  sourceItineraryId: string | null;
  /** The idempotency key. */
  key: string;
  /** Null creates the itinerary. */
  version: number | null;
  /** Null deletes the itinerary. */
  plan: Plan | null;
}

export type SaveOutcome =
  | { type: 'saved'; version: number }
  /** The server may or may not have acted, so the same request must go again. */
  | { type: 'unanswered' }
  | DraftProblem;

/** Never rejects. */
export type SaveTransport = (request: SaveRequest) => Promise<SaveOutcome>;

export interface DraftEnvironment {
  send: SaveTransport;
  newId(): string;
  now(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, milliseconds: number): () => void;
}
