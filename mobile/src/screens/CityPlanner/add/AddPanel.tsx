import {
  capitalise,
  CATEGORIES,
  createSearch,
  dayNumber,
  daysInCity,
  formatDate,
  stopsOf,
  type Category,
} from '@trip-planner/rules';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { useCityAttractions } from '../../../api/catalog';
import {
  ActionRow,
  Chip,
  ChipRow,
  EmptyState,
  LoadState,
  SearchPill,
} from '../../../components/ui';
import { useIsOnline } from '../../../context';
import type { PlanEditor } from '../../../editing/usePlanEditor';
import { space } from '../../../theme';
import { usePlannerTools } from '../plannerContext';
import { CandidateRow } from './CandidateRow';
import { outlooksFor } from './outlook';

// A browser would also dismiss it when typing makes the list scroll.
const DISMISS_KEYBOARD = Platform.OS === 'web' ? 'none' : 'on-drag';

interface AddPanelProps {
  editor: PlanEditor;
  cityId: string;
  /** The day that was chosen already, if any. */
  initialDay: number | undefined;
}

export function AddPanel({ editor, cityId, initialDay }: AddPanelProps): ReactElement {
  const { catalog, openSheet } = usePlannerTools();
  const loading = useCityAttractions(cityId);
  const online = useIsOnline();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category>();
  const [freeOnly, setFreeOnly] = useState(false);
  const [dayIndex, setDayIndex] = useState(initialDay);
  // What was planned when the panel opened goes last. Rows then stay put as more is added.
  const [planned] = useState(
    () =>
      new Set(
        stopsOf(editor.plan).map(place => place.dayIndex !== null && place.stop.attractionId),
      ),
  );
  const attractions = catalog.attractionsIn(cityId);
  const search = useMemo(() => {
    const newFirst = [...attractions].sort(
      (a, b) => Number(planned.has(a.id)) - Number(planned.has(b.id)),
    );
    return createSearch(newFirst, ({ name, localName, aliases }) => [name, localName, ...aliases]);
  }, [attractions, planned]);
  const searched = useDeferredValue(query);
  const shown = useMemo(
    () =>
      search(searched).filter(
        each => (!category || each.category === category) && !(freeOnly && each.paid),
      ),
    [search, searched, category, freeOnly],
  );
  const { plan, scheduler } = editor;
  const outlookOf = useMemo(
    () => outlooksFor({ plan, scheduler }, dayIndex),
    [plan, scheduler, dayIndex],
  );
  const days = daysInCity(editor.days, cityId);
  const addOwn = (): void =>
    openSheet({ type: 'ownStop', cityId, dayIndex, name: shown.length === 0 ? query : '' });

  return (
    <View testID="add-panel" style={styles.panel}>
      <View style={styles.controls}>
        <SearchPill label="Search attractions" value={query} onChange={setQuery} />
        <ChipRow scrolls>
          <Chip label="Free" selected={freeOnly} onPress={() => setFreeOnly(!freeOnly)} />
          {CATEGORIES.filter(each =>
            attractions.some(attraction => attraction.category === each),
          ).map(each => (
            <Chip
              key={each}
              label={capitalise(each)}
              selected={each === category}
              onPress={() => setCategory(each === category ? undefined : each)}
            />
          ))}
        </ChipRow>
        {days.length > 1 && (
          <ChipRow scrolls>
            <Chip
              icon="sparkles-outline"
              label="Best day"
              selected={dayIndex === undefined}
              onPress={() => setDayIndex(undefined)}
            />
            {days.map(day => (
              <Chip
                key={day.dayIndex}
                label={[dayNumber(day.dayIndex), day.date && formatDate(day.date, 'EEE')]
                  .filter(Boolean)
                  .join(', ')}
                selected={day.dayIndex === dayIndex}
                onPress={() => setDayIndex(day.dayIndex)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <FlatList
        data={shown}
        extraData={outlookOf}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={DISMISS_KEYBOARD}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <CandidateRow attraction={item} dayIndex={dayIndex} {...outlookOf(item)} />
        )}
        ListHeaderComponent={
          <ActionRow
            variant="menu"
            icon="add-circle-outline"
            label="A stop of your own"
            detail="Lunch, a friend, a rest"
            onPress={addOwn}
          />
        }
        ListEmptyComponent={
          loading.data ? (
            <EmptyState
              icon="search-outline"
              title="Nothing matches"
              message="Try another word, lift a filter, or add it as a stop of your own."
            />
          ) : (
            <LoadState query={loading} online={online} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  controls: { paddingHorizontal: space.xl, gap: space.xxs },
  list: { gap: space.sm, paddingBottom: 2 * space.xxl, paddingHorizontal: space.lg },
});
