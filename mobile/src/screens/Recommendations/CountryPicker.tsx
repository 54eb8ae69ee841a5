import { MOST_COUNTRIES, tooManyCountries } from '@trip-planner/rules';
import { useState, type ReactElement } from 'react';
import { useCities } from '../../api/catalog';
import { Button, Chip, ChipRow, FieldError, LoadState, Sheet } from '../../components/ui';
import { useIsOnline } from '../../context';

interface CountryPickerProps {
  days: number;
  busy: boolean;
  failure: string | undefined;
  onPick: (countryCodes: string[]) => void;
  onClose: () => void;
}

export function CountryPicker({
  days,
  busy,
  failure,
  onPick,
  onClose,
}: CountryPickerProps): ReactElement {
  const cities = useCities();
  const online = useIsOnline();
  const [picked, setPicked] = useState<string[]>([]);
  const countries = [...new Map(cities.data?.map(city => [city.countryCode, city.countryName]))];
  countries.sort(([, a], [, b]) => a.localeCompare(b));
  const refusal = tooManyCountries(picked.length, days);
  const toggle = (code: string): void =>
    setPicked(picked.includes(code) ? picked.filter(each => each !== code) : [...picked, code]);

  return (
    <Sheet
      title="Pick countries"
      subtitle={`Up to ${MOST_COUNTRIES}`}
      onClose={onClose}
      footer={
        <>
          <FieldError message={refusal ?? failure} />
          <Button
            label="Plan this trip"
            busy={busy}
            disabled={picked.length === 0 || refusal !== null}
            onPress={() => onPick(picked)}
          />
        </>
      }>
      {cities.data ? (
        <ChipRow>
          {countries.map(([code, name]) => (
            <Chip
              key={code}
              label={name}
              selected={picked.includes(code)}
              disabled={picked.length === MOST_COUNTRIES && !picked.includes(code)}
              onPress={() => toggle(code)}
            />
          ))}
        </ChipRow>
      ) : (
        <LoadState query={cities} online={online} />
      )}
    </Sheet>
  );
}
