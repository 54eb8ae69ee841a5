import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from './Chip';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface CurrencyFieldProps {
  label?: string;
  value: string;
  currencies: readonly string[];
  onChange: (currency: string) => void;
}

export function CurrencyField({
  label = 'Currency',
  value,
  currencies,
  onChange,
}: CurrencyFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <PickerField
        label={label}
        value={value}
        icon="chevron-down-outline"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <ChipRow>
            {[...new Set([value, ...currencies])].sort().map(currency => (
              <Chip
                key={currency}
                label={currency}
                selected={currency === value}
                onPress={() => {
                  setOpen(false);
                  onChange(currency);
                }}
              />
            ))}
          </ChipRow>
        </Sheet>
      )}
    </View>
  );
}
