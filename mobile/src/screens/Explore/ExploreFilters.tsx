import { capitalise, CATEGORIES, type City, type ItineraryKind } from '@trip-planner/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TripSearch } from '../../api/explore';
import { Chip, ChipRow, ChoiceSheet } from '../../components/ui';

const KINDS: [ItineraryKind, string][] = [
  ['curated', 'Ready-made'],
  ['user', 'Community'],
];

interface ExploreFiltersProps {
  filters: TripSearch;
  cities: readonly City[] | undefined;
  onChange: (change: TripSearch) => void;
}

export function ExploreFilters({ filters, cities, onChange }: ExploreFiltersProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const countries = new Map(cities?.map(city => [city.countryCode, city.countryName]));
  const { country, kind, interest } = filters;
  const countryName = country && (countries.get(country) ?? country);
  return (
    <View>
      <ChipRow scrolls>
        <Chip
          icon={country ? 'close-outline' : 'earth-outline'}
          label={countryName ?? 'Country'}
          selected={country ? true : undefined}
          disabled={!cities}
          onPress={() => (country ? onChange({ country: undefined }) : setChoosing(true))}
        />
        {KINDS.map(([each, label]) => (
          <Chip
            key={each}
            label={label}
            selected={each === kind}
            onPress={() => onChange({ kind: each === kind ? undefined : each })}
          />
        ))}
      </ChipRow>
      <ChipRow scrolls>
        {CATEGORIES.map(each => (
          <Chip
            key={each}
            label={capitalise(each)}
            selected={each === interest}
            onPress={() => onChange({ interest: each === interest ? undefined : each })}
          />
        ))}
      </ChipRow>
      {choosing && (
        <ChoiceSheet
          title="Country"
          choices={[...countries].map(([id, name]) => ({ id, name }))}
          chosenId={country}
          onChoose={id => {
            setChoosing(false);
            onChange({ country: id });
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
