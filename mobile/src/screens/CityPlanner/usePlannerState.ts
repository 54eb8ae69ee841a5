import { findStop, type Stop } from '@trip-planner/rules';
import { useEffect, useMemo, useState } from 'react';
import { useDraftStore, useMoney } from '../../context';
import type { PlanEditor, TimedPlan } from '../../editing/usePlanEditor';
import { haptics } from '../../lib/haptics';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { dropEdit } from './drag/dropEdit';
import { ListGeometry, type BlockId } from './drag/ListGeometry';
import { StopDrag } from './drag/StopDrag';
import type { PlannerTools } from './plannerContext';
import { SheetChoice } from './sheets/SheetChoice';

const SETTLES_MS = 250;

/** What lies over the list of days while the map stays live. */
export type Panel = { type: 'add'; dayIndex?: number } | { type: 'preview'; id: string };

export interface PlannerState {
  tools: PlannerTools;
  dayInView: number;
  setDayInView: (dayIndex: number) => void;
  wanted: BlockId | null;
  sheets: SheetChoice;
  panel: Panel | null;
  closePanel: () => void;
  /** The last pin that was tapped. A stop's row stays marked after the preview has closed. */
  selectedId: string | null;
  select: (id: string | null) => void;
}

/** Undo can take away the stop or the day that a panel is about. */
function stillApplies(panel: Panel, { plan, days, scheduler }: TimedPlan): boolean {
  return panel.type === 'preview'
    ? Boolean(scheduler.catalog.attraction(panel.id) ?? findStop(plan, panel.id))
    : (panel.dayIndex ?? 0) < days.length;
}

/** Everything about the planner that is not the plan, and so is outside undo. */
export function usePlannerState(editor: PlanEditor): PlannerState {
  const navigation = useStackNavigation();
  const store = useDraftStore();
  const money = useMoney();
  const [chosenDay, setDayInView] = useState(0);
  const [wanted, setWanted] = useState<BlockId | null>(null);
  const [sheets] = useState(() => new SheetChoice());
  const [panel, setPanel] = useState<Panel | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [list] = useState(() => new ListGeometry());
  const [settleListeners] = useState<PlannerTools['settleListeners']>(() => new Set());
  const [drag] = useState(() => new StopDrag(list));
  const { actions, bookings, scheduler, draft } = editor;
  const draftId = draft.id;
  useEffect(() => {
    drag.onDrop = (stopId, drop) => actions.apply(dropEdit(stopId, drop)) && haptics.drop();
  }, [drag, actions]);

  const commands = useMemo(() => {
    const latest = (): TimedPlan => {
      const plan = store.get(draftId)?.history.plan;
      if (!plan) {
        throw new Error('The planner outlived its draft.');
      }
      return { plan, scheduler, days: scheduler.time(plan) };
    };
    const reveal = (block: BlockId): void => {
      setWanted(block);
      if (block.zone !== 'aside') {
        setDayInView(block.zone);
      }
    };
    const tools: PlannerTools = {
      draftId,
      settleListeners,
      actions,
      catalog: scheduler.catalog,
      money,
      bookings,
      list,
      drag,
      latest,
      openSheet: sheets.open,
      openAdd: dayIndex => setPanel({ type: 'add', dayIndex }),
      openAttraction: attractionId =>
        navigation.push('AttractionDetail', { attractionId, draftId }),
      openStop: ({ id: stopId, attractionId }: Stop) =>
        attractionId
          ? navigation.push('AttractionDetail', { attractionId, draftId, stopId })
          : sheets.open({ type: 'stopDetails', stopId }),
      showDay: zone => reveal({ zone }),
      showStay: stayId =>
        reveal({ zone: latest().days.find(day => day.stayId === stayId)?.dayIndex ?? 0 }),
    };
    const select = (id: string | null): void => {
      const zone = id && findStop(latest().plan, id)?.dayIndex;
      setSelectedId(id);
      setPanel(id ? { type: 'preview', id } : null);
      if (id && typeof zone === 'number') {
        reveal({ zone, stopId: id });
      }
    };
    const closePanel = (): void => {
      setPanel(null);
      setSelectedId(id => (id && findStop(latest().plan, id) ? id : null));
    };
    return { tools, select, closePanel };
  }, [
    actions,
    scheduler,
    money,
    bookings,
    list,
    drag,
    navigation,
    store,
    draftId,
    settleListeners,
    sheets,
  ]);

  const dayInView = Math.min(chosenDay, editor.days.length - 1);
  useEffect(() => {
    const timer = setTimeout(
      () => settleListeners.forEach(listener => listener(dayInView)),
      SETTLES_MS,
    );
    return () => clearTimeout(timer);
  }, [settleListeners, dayInView, editor.days]);
  return {
    ...commands,
    dayInView,
    setDayInView,
    wanted,
    sheets,
    panel: panel && stillApplies(panel, editor) ? panel : null,
    selectedId,
  };
}
