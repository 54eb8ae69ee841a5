import type { PlanEditor } from '../../../editing/usePlanEditor';

export interface PlannerSheetProps {
  editor: PlanEditor;
  onClose: () => void;
}
