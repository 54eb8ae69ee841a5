import { startTransition, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useUser } from '../api/client';
import type { Draft, DraftStore } from '../drafts';
import { useServices } from './services';

/** The same store for as long as the app runs, whoever signs in. */
export function useDraftStore(): DraftStore {
  return useServices().drafts;
}

/** Renders again only when this draft changes. */
export function useDraft(id: string | null | undefined): Draft | undefined {
  const store = useDraftStore();
  return useSyncExternalStore(store.subscribe, () => (id ? store.get(id) : undefined));
}

/**
 * As `useDraft`, for what need not share an edit's frame. It learns of a change when there is time,
 * but at once of a draft that has come or gone.
 */
export function useSettledDraft(id: string | undefined): Draft | undefined {
  const store = useDraftStore();
  const read = useCallback(() => (id ? store.get(id) : undefined), [store, id]);
  const [, setSeen] = useState(read);
  useSyncExternalStore(store.subscribe, () => read() !== undefined);
  useEffect(() => {
    const update = (): void => startTransition(() => setSeen(read()));
    update();
    return store.subscribe(update);
  }, [store, read]);
  return read();
}

/** The drafts that hold something which the server lacks, the latest first. */
export function useDrafts(): Draft[] {
  const store = useDraftStore();
  const accountId = useUser()?.id;
  const [listed, setListed] = useState(() => ({ accountId, drafts: store.list() }));
  useEffect(() => {
    // Lists stay mounted under the planner, and must not take its frame from an edit.
    const update = (): void =>
      startTransition(() => setListed({ accountId, drafts: store.list() }));
    update();
    return store.subscribe(update);
  }, [store, accountId]);
  // The list may lag behind an edit, but never behind a change of account.
  return listed.accountId === accountId ? listed.drafts : store.list();
}
