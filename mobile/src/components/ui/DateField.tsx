import { formatDate } from '@trip-planner/rules';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DatePickerProps } from './DatePicker';
import { PickerField } from './PickerField';

// The calendar is large, and most visits never open it.
const DatePicker = lazy(async () => ({ default: (await import('./DatePicker')).DatePicker }));

interface DateFieldProps extends Omit<DatePickerProps, 'onClose'> {
  error?: string;
}

export function DateField({ error, ...picker }: DateFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <PickerField
        label={picker.label}
        value={picker.value ? formatDate(picker.value, 'EEE d MMM yyyy') : 'Choose a date'}
        icon="calendar-outline"
        error={error}
        onPress={() => setOpen(true)}
      />
      <Suspense>{open && <DatePicker {...picker} onClose={() => setOpen(false)} />}</Suspense>
    </View>
  );
}
