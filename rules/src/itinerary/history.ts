import type { Plan } from './plan';

const MAX_STEPS = 500;

interface HistoryStep {
  name: string;
  plan: Plan;
}

/** Whole plans, which share their untouched days. The nearest step of each list is first. */
export interface History {
  plan: Plan;
  past: readonly HistoryStep[];
  future: readonly HistoryStep[];
}

export function startHistory(plan: Plan): History {
  return { plan, past: [], future: [] };
}

/** An edit that changed nothing is no step. */
export function recordStep(history: History, { plan, name }: HistoryStep): History {
  if (plan === history.plan) {
    return history;
  }
  const past = [{ name, plan: history.plan }, ...history.past.slice(0, MAX_STEPS - 1)];
  return { plan, past, future: [] };
}

export function undo(history: History): History {
  const [step, ...past] = history.past;
  return step
    ? {
        plan: step.plan,
        past,
        future: [{ name: step.name, plan: history.plan }, ...history.future],
      }
    : history;
}

export function redo(history: History): History {
  const [step, ...future] = history.future;
  return step
    ? { plan: step.plan, past: [{ name: step.name, plan: history.plan }, ...history.past], future }
    : history;
}
