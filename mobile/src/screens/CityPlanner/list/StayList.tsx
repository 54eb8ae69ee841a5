import { cityName } from '@trip-planner/rules';
import { memo, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui';
import type { PlanEditor } from '../../../editing/usePlanEditor';
import { space } from '../../../theme';
import { CarriedStop } from '../drag/CarriedStop';
import type { BlockId } from '../drag/ListGeometry';
import { usePlannerTools } from '../plannerContext';
import { AsideSection } from './AsideSection';
import { DaySection } from './DaySection';
import { StayNotices } from './StayNotices';

/** Days this close to the one in view are drawn at once, and the others when there is time. */
const NEAR_DAYS = 2;
const SCROLL_SETTLES_MS = 80;
/** Lets the last day scroll up to where it counts as the day in view. */
const END_SPACE = 240;

interface StayListProps {
  editor: PlanEditor;
  dayInView: number;
  selectedId: string | null;
  /** A block to scroll to. A new object asks again. */
  wanted: BlockId | null;
  /** Under the Add list, where no edit need show at once. */
  hidden: boolean;
  onDayInView: (dayIndex: number) => void;
}

/** The days of one city, which is as far as a stop can be dragged. */
function StayListView({
  editor,
  dayInView,
  selectedId,
  wanted,
  hidden,
  onDayInView,
}: StayListProps): ReactElement {
  const { list, catalog, showDay } = usePlannerTools();
  const stayId = editor.days[dayInView]?.stayId;
  const days = editor.days.filter(day => day.stayId === stayId);
  const nextDay = editor.days[(days[days.length - 1]?.dayIndex ?? 0) + 1];
  const reached = useRef<BlockId | null>(null);
  const scrollTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const drawn = useDeferredValue(true, false);

  useEffect(() => {
    list.offset = 0;
    return () => clearTimeout(scrollTimer.current);
  }, [list]);

  useEffect(() => {
    if (!wanted || !drawn || reached.current === wanted) {
      return;
    }
    const [frame] = list
      .measure(id => id.zone === wanted.zone && id.stopId === wanted.stopId)
      .values();
    if (frame) {
      const isFirst = !wanted.stopId && wanted.zone === days[0]?.dayIndex;
      list.scrollTo(isFirst ? 0 : frame.top, reached.current !== null);
    }
    reached.current = wanted;
  });

  const followScroll = (offset: number): void => {
    list.offset = offset;
    clearTimeout(scrollTimer.current);
    scrollTimer.current = setTimeout(() => {
      const zone = list.zoneInView();
      if (typeof zone === 'number') {
        onDayInView(zone);
      }
    }, SCROLL_SETTLES_MS);
  };

  return (
    <View
      style={styles.window}
      onLayout={event => (list.visibleHeight = event.nativeEvent.layout.height)}>
      <ScrollView
        ref={list.scroller}
        testID="planner-list"
        scrollEventThrottle={16}
        onScroll={event => followScroll(event.nativeEvent.contentOffset.y)}>
        <View ref={list.content} collapsable={false} style={styles.content}>
          <StayNotices editor={editor} days={days} />
          {days.map(day => {
            const distance = Math.abs(day.dayIndex - dayInView);
            const selected = day.day.stops.some(stop => stop.id === selectedId);
            return (
              (drawn || distance < NEAR_DAYS) && (
                <DaySection
                  key={day.dayIndex}
                  day={day}
                  live={!hidden && distance <= NEAR_DAYS}
                  selectedId={selected ? selectedId : null}
                />
              )
            );
          })}
          {drawn && <AsideSection />}
          {drawn && nextDay && (
            <Button
              variant="secondary"
              icon="arrow-forward-outline"
              label={`On to ${cityName(nextDay.cityId, catalog)}`}
              onPress={() => showDay(nextDay.dayIndex)}
            />
          )}
        </View>
      </ScrollView>
      <CarriedStop editor={editor} />
    </View>
  );
}

export const StayList = memo(StayListView);

const styles = StyleSheet.create({
  window: { flex: 1 },
  content: { paddingBottom: END_SPACE, paddingHorizontal: space.lg },
});
