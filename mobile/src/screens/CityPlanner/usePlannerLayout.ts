import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOOLBAR_HEIGHT } from './Toolbar';
import { TOP_BAR_HEIGHT } from './TopBar';

const SIDE_BY_SIDE_FROM = 760;
const SIDE_WIDTH = 420;
const PREVIEW_HEIGHT = 200;
const LOWEST_SHARE = 0.36;
const MIDDLE_SHARE = 0.68;

export interface PlannerLayout {
  /** In a wide window the sheet is a column at full height, with the map beside it. */
  columnWidth: number | undefined;
  heights: number[];
  fullHeight: number[];
  previewHeight: number[];
  restIndex: number;
  setRestIndex: (index: number) => void;
  toolbarHeight: number;
  mapInsets: { top: number; bottom: number; left: number };
}

export function usePlannerLayout(previewing: boolean): PlannerLayout {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [chosenIndex, setRestIndex] = useState(1);
  const wide = width >= SIDE_BY_SIDE_FROM;
  const full = height - top - TOP_BAR_HEIGHT;
  const fullHeight = useMemo(() => [full], [full]);
  const heights = useMemo(
    () =>
      wide
        ? fullHeight
        : [Math.round(height * LOWEST_SHARE), Math.round(height * MIDDLE_SHARE), full],
    [wide, height, full, fullHeight],
  );
  const restIndex = Math.min(chosenIndex, heights.length - 1);
  const toolbarHeight = TOOLBAR_HEIGHT + bottom;
  const preview = PREVIEW_HEIGHT + toolbarHeight;
  const previewHeight = useMemo(() => [preview], [preview]);
  // At full height no map shows, so its camera stays as it was at two thirds.
  const resting = heights[Math.min(restIndex, 1)] ?? 0;
  const overMap = wide ? 0 : previewing ? preview : resting;
  const mapInsets = useMemo(
    () => ({ top: top + TOP_BAR_HEIGHT, bottom: overMap, left: wide ? SIDE_WIDTH : 0 }),
    [top, overMap, wide],
  );
  return {
    columnWidth: wide ? SIDE_WIDTH : undefined,
    heights,
    fullHeight,
    previewHeight,
    restIndex,
    setRestIndex,
    toolbarHeight,
    mapInsets,
  };
}
