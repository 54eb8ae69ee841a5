import type { City } from '@trip-planner/rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet, IconButton, Section } from '../../components/ui';
import { useDraftStore } from '../../context';
import { TripRowCard } from '../../components/trip/TripRowCard';
import type { TripRow } from '../../components/trip/tripRows';

interface UnsavedDraftsProps {
  rows: TripRow[];
  cities: readonly City[] | undefined;
  onOpen: (id: string) => void;
}

export function UnsavedDrafts({ rows, cities, onOpen }: UnsavedDraftsProps): ReactElement {
  const store = useDraftStore();
  const [doomed, setDoomed] = useState<TripRow>();
  return (
    <Section label="Continue planning">
      {rows.map(row => (
        <View key={row.id} style={styles.row}>
          <View style={styles.card}>
            <TripRowCard {...row} cities={cities} onOpen={onOpen} />
          </View>
          <IconButton
            icon="trash-outline"
            label={`Discard ${row.trip.title}`}
            onPress={() => setDoomed(row)}
          />
        </View>
      ))}
      {doomed && (
        <ConfirmSheet
          title="Discard this draft?"
          message={`“${doomed.trip.title}” was never saved, so it cannot be brought back.`}
          confirmLabel="Discard draft"
          onConfirm={() => {
            setDoomed(undefined);
            store.remove(doomed.id);
          }}
          onCancel={() => setDoomed(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { flex: 1 },
});
