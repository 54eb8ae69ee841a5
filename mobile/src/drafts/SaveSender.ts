import { GUEST } from '../lib/keyValueStorage';
import type { DraftState } from './draftState';
import type { DraftTable } from './DraftTable';
import type { DraftEnvironment, SaveOutcome } from './transport';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

/** The draft once its `sent` slot is answered, or null where nothing is left of it. */
function afterAnswer(
  state: DraftState,
  outcome: Exclude<SaveOutcome, { type: 'unanswered' }>,
): DraftState | null {
  const plan = state.sent?.plan;
  const answered = { ...state, sent: null, delayed: false };
  if (!plan) {
    return null;
  }
  if (outcome.type === 'saved') {
    return { ...answered, baseVersion: outcome.version, basePlan: plan };
  }
  // A queued delete goes ahead whatever became of the save, and a newer save may mend a refusal.
  if (!state.history || (outcome.type === 'refused' && state.queued)) {
    return answered;
  }
  const queued = outcome.type === 'refused' ? null : (state.queued ?? { plan });
  return { ...answered, queued, problem: outcome };
}

/** Sends the signed-in account's queue, one request at a time, and never gives up. */
export class SaveSender {
  private running = false;
  private pauseMs = FIRST_PAUSE_MS;
  private cancelTimer?: () => void;
  /** Drafts that went unanswered in this round, so that they hold up no other. */
  private readonly resting = new Set<string>();

  constructor(
    private readonly table: DraftTable,
    private readonly currentOwner: () => string,
    private readonly environment: DraftEnvironment,
  ) {}

  /** Tries everything now, without waiting out a pause. */
  wake(): void {
    this.pauseMs = FIRST_PAUSE_MS;
    this.startRound();
  }

  private async startRound(): Promise<void> {
    this.cancelTimer?.();
    this.resting.clear();
    if (this.running) {
      return;
    }
    this.running = true;
    for (let state = this.next(); state; state = this.next()) {
      await this.attempt(state);
    }
    this.running = false;
    if (this.resting.size > 0) {
      this.cancelTimer = this.environment.startTimer(() => this.startRound(), this.pauseMs);
      this.pauseMs = Math.min(this.pauseMs * 2, LONGEST_PAUSE_MS);
    }
  }

  private next(): DraftState | undefined {
    const owner = this.currentOwner();
    return owner === GUEST
      ? undefined
      : this.table
          .ownedBy(owner)
          .find(
            state => (state.sent ?? state.queued) && !state.problem && !this.resting.has(state.id),
          );
  }

  private async attempt(state: DraftState): Promise<void> {
    const { owner, id, kind, sourceItineraryId } = state;
    const sent = state.sent ?? {
      key: this.environment.newId(),
      version: state.baseVersion,
      plan: state.queued?.plan ?? null,
    };
    if (!state.sent) {
      this.table.change([{ ...state, sent, queued: null }]);
    }
    await this.table.flush();
    const isStored = this.table.get(owner, id)?.writeFailed === false;
    const outcome: SaveOutcome = isStored
      ? await this.environment.send({ accountId: owner, id, kind, sourceItineraryId, ...sent })
      : { type: 'unanswered' };

    const latest = this.table.get(owner, id);
    if (!latest) {
      return;
    }
    if (outcome.type === 'unanswered') {
      this.resting.add(id);
      if (!latest.delayed) {
        this.table.change([{ ...latest, delayed: true }]);
      }
      return;
    }
    const answered = afterAnswer(latest, outcome);
    this.table.change(answered ? [answered] : [], answered ? [] : [latest]);
  }
}
