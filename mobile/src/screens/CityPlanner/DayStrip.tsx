import {
  cityName,
  countOf,
  dayLabel,
  dayNumber,
  formatDate,
  type TimedDay,
} from '@trip-planner/rules';
import { Fragment, memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, Icon, Text, Touchable } from '../../components/ui';
import type { PlanEditor } from '../../editing/usePlanEditor';
import { size, space, textGrowth, TextGrowthContext } from '../../theme';
import { usePlannerTools } from './plannerContext';

const LEAD_IN = 150;

interface DayChipProps extends Pick<TimedDay, 'dayIndex' | 'date'> {
  warned: boolean;
  selected: boolean;
}

const DayChip = memo(function DayChipView({
  dayIndex,
  date,
  warned,
  selected,
}: DayChipProps): ReactElement {
  const { showDay } = usePlannerTools();
  return (
    <Chip
      label={date ? formatDate(date, 'EEE d') : dayNumber(dayIndex)}
      accessibilityLabel={`Show ${dayLabel({ dayIndex, date })}${warned ? ', has a warning' : ''}`}
      icon={warned ? 'warning-outline' : undefined}
      selected={selected}
      onPress={() => showDay(dayIndex)}
    />
  );
});

interface DayStripProps {
  editor: PlanEditor;
  dayInView: number;
}

/** The whole trip in one line: each city with its nights, then its days. */
export function DayStrip({ editor: { plan, days }, dayInView }: DayStripProps): ReactElement {
  const { catalog, openSheet } = usePlannerTools();
  const scroller = useRef<ScrollView>(null);
  const line = useRef<View>(null);
  const chips = useRef<(View | null)[]>([]);

  useEffect(() => {
    const left = (view: View | null | undefined): number => view?.getBoundingClientRect().left ?? 0;
    scroller.current?.scrollTo({
      x: Math.max(0, left(chips.current[dayInView]) - left(line.current) - LEAD_IN),
    });
  }, [dayInView]);

  return (
    <TextGrowthContext value={textGrowth.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}>
        <View ref={line} testID="day-strip" collapsable={false} style={styles.line}>
          {plan.stays.map(stay => (
            <Fragment key={stay.id}>
              <Touchable onPress={() => openSheet({ type: 'cities' })} style={styles.city}>
                <View>
                  <Text variant="small">{cityName(stay.cityId, catalog)}</Text>
                  <Text variant="caption">{countOf(stay.days.length, 'night')}</Text>
                </View>
                <Icon name="chevron-down-outline" size={14} color="muted" />
              </Touchable>
              {days
                .filter(day => day.stayId === stay.id)
                .map(({ dayIndex, date, warningCount }) => (
                  <View
                    key={dayIndex}
                    collapsable={false}
                    ref={view => {
                      chips.current[dayIndex] = view;
                    }}>
                    <DayChip
                      dayIndex={dayIndex}
                      date={date}
                      warned={warningCount > 0}
                      selected={dayIndex === dayInView}
                    />
                  </View>
                ))}
            </Fragment>
          ))}
          <Chip
            icon="add-outline"
            label="City"
            accessibilityLabel="Add a city"
            onPress={() => openSheet({ type: 'addCity' })}
          />
        </View>
      </ScrollView>
    </TextGrowthContext>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
  city: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
});
