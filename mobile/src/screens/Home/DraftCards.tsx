import { useFocusEffect } from '@react-navigation/native';
import { cityIdsOf } from '@trip-planner/rules';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CityPicture } from '../../components/place/CityPicture';
import { Card, Icon, Text } from '../../components/ui';
import { useDraftStore } from '../../context';
import type { Draft } from '../../drafts';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { radius, space } from '../../theme';

/** Listens only while Home is in view, so that an edit in the planner above it draws nothing here. */
function useUnsavedDrafts(): Draft[] {
  const store = useDraftStore();
  const [drafts, setDrafts] = useState<Draft[]>([]);
  useFocusEffect(
    useCallback(() => {
      const update = (): void => setDrafts(store.list());
      update();
      return store.subscribe(update);
    }, [store]),
  );
  return drafts.filter(draft => draft.status === 'unsaved');
}

export function DraftCards(): ReactElement | null {
  const navigation = useStackNavigation();
  const drafts = useUnsavedDrafts();
  if (drafts.length === 0) {
    return null;
  }
  return (
    <View style={styles.cards}>
      {drafts.map(({ id, history: { plan } }) => (
        <Card
          key={id}
          onPress={() => navigation.navigate('CityPlanner', { itineraryId: id })}
          style={styles.card}>
          <CityPicture cityId={cityIdsOf(plan)[0] ?? ''} style={styles.picture} />
          <View style={styles.words}>
            <Text variant="caption">Continue planning</Text>
            <Text variant="strong" numberOfLines={2}>
              {plan.title}
            </Text>
          </View>
          <Icon name="arrow-forward-outline" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
  picture: { width: 56, height: 56, borderRadius: radius.control },
  words: { flex: 1 },
});
