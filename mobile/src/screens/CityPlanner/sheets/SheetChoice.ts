import { Observable } from '../../../lib/Observable';
import type { OpenSheet } from '../plannerContext';

/** Which sheet is open. As the planner's own state, each change would redraw the whole screen. */
export class SheetChoice extends Observable {
  private sheet: OpenSheet | null = null;

  readonly current = (): OpenSheet | null => this.sheet;

  readonly open = (sheet: OpenSheet | null): void => {
    this.sheet = sheet;
    this.notify();
  };
}
