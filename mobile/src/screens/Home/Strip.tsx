import { useFocusEffect } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, LoadState, Text } from '../../components/ui';
import { useIsOnline } from '../../context';
import { space } from '../../theme';

interface StripProps<Item> {
  title: string;
  query: UseInfiniteQueryResult<Item[]>;
  renderCard: (item: Item) => ReactElement;
  empty: ReactElement;
  onSeeAll: () => void;
}

/** A titled row of cards that scrolls sideways. */
export function Strip<Item extends { id: string }>({
  title,
  query,
  renderCard,
  empty,
  onSeeAll,
}: StripProps<Item>): ReactElement {
  const online = useIsOnline();
  const { data, refetch } = query;
  // Home is never mounted again, so coming back to it is the moment to look for news.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return (
    <View style={styles.strip}>
      <View style={styles.heading}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {Boolean(data?.length) && (
          <Button
            compact
            variant="plain"
            label="See all"
            accessibilityLabel={`See all: ${title}`}
            onPress={onSeeAll}
            style={styles.seeAll}
          />
        )}
      </View>
      {!data && <LoadState query={query} online={online} rows={2} />}
      {data?.length === 0 && empty}
      {Boolean(data?.length) && (
        <FlatList
          horizontal
          data={data}
          keyExtractor={item => item.id}
          renderItem={({ item }) => renderCard(item)}
          initialNumToRender={4}
          windowSize={5}
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.cards}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  seeAll: { marginRight: -space.md },
  scroller: { flexGrow: 0, marginHorizontal: -space.xl },
  cards: { gap: space.md, paddingHorizontal: space.xl },
});
