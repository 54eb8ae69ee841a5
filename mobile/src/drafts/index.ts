export type { DraftProblem, Unreadable } from './draftFormat';
export type { Draft, DraftStatus } from './draftState';
export { DraftStore, type NewDraft } from './DraftStore';
export type { DraftEnvironment, SaveOutcome, SaveRequest, SaveTransport } from './transport';
