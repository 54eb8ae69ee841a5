import { findFix } from '@trip-planner/rules';
import { useContext, useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui';
import { clockFormat } from '../../../lib/clockFormat';
import { PlannerViewContext, usePlannerTools } from '../plannerContext';

const AFTER_THE_EDIT_MS = 120;

interface FixButtonProps {
  stopId: string;
  name: string;
  dayIndex: number;
}

export function FixButton({ stopId, name, dayIndex }: FixButtonProps): ReactElement {
  const { actions, latest } = usePlannerTools();
  const view = useContext(PlannerViewContext);
  const editor = view && Math.abs(view.dayInView - dayIndex) <= 2 ? view.editor : undefined;
  const [label, setLabel] = useState('Fix');

  // Finding a fix tries many plans, so it waits until the edit is on screen, and for days in view.
  useEffect(() => {
    const timer =
      editor &&
      setTimeout(
        () => setLabel(findFix(editor.plan, stopId, editor.scheduler, clockFormat).label),
        AFTER_THE_EDIT_MS,
      );
    return () => clearTimeout(timer);
  }, [editor, stopId]);

  const fix = (): void => {
    const { plan, scheduler } = latest();
    const found = findFix(plan, stopId, scheduler, clockFormat);
    actions.apply(found.edit, `Fixed ${name}: ${found.label}`);
  };
  return (
    <Button
      compact
      variant="plain"
      icon="flash-outline"
      label={label}
      accessibilityLabel={`${label}, to fix ${name}`}
      onPress={fix}
    />
  );
}
