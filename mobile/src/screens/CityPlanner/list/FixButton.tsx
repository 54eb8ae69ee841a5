import { findFix, findStop } from '@trip-planner/rules';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../../components/ui';
import { clockFormat } from '../../../lib/clockFormat';
import { usePlannerTools } from '../plannerContext';

interface FixButtonProps {
  stopId: string;
  name: string;
  dayIndex: number;
}

export function FixButton({ stopId, name, dayIndex }: FixButtonProps): ReactElement {
  const { actions, latest, settleListeners } = usePlannerTools();
  const [label, setLabel] = useState('Fix');

  // Finding a fix tries many plans, so it waits until the edit is on screen, and for days in view.
  useEffect(() => {
    const nameTheFix = (dayInView: number): void => {
      const { plan, scheduler } = latest();
      // A row that has left its day is kept for Undo, and has nothing to fix.
      if (Math.abs(dayInView - dayIndex) <= 1 && findStop(plan, stopId)?.dayIndex === dayIndex) {
        setLabel(findFix(plan, stopId, scheduler, clockFormat).label);
      }
    };
    settleListeners.add(nameTheFix);
    return () => {
      settleListeners.delete(nameTheFix);
    };
  }, [settleListeners, latest, stopId, dayIndex]);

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
