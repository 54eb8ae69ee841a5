import { dateOnDevice } from '@trip-planner/rules';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import { space } from '../../theme';
import { Sheet } from './Sheet';

registerTranslation('en-GB', { ...enGB, previous: 'Previous month', next: 'Next month' });

const SIX_WEEKS_HEIGHT = 424;

export interface DatePickerProps {
  label: string;
  /** Dates are YYYY-MM-DD. */
  value: string | null;
  earliest?: string;
  latest?: string;
  onChange: (date: string) => void;
  onClose: () => void;
}

/** A calendar in which one tap picks the day. */
export function DatePicker({
  label,
  value,
  earliest,
  latest,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const toDate = (date?: string | null): Date | undefined => (date ? parseISO(date) : undefined);
  const pick = ({ date }: { date: Date | undefined }): void => {
    onClose();
    if (date) {
      onChange(dateOnDevice(date));
    }
  };
  return (
    <Sheet title={label} onClose={onClose} scrolls={false}>
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale="en-GB"
          startWeekOnMonday
          date={toDate(value)}
          validRange={{ startDate: toDate(earliest), endDate: toDate(latest) }}
          onChange={pick}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { height: SIX_WEEKS_HEIGHT, flexShrink: 1, marginTop: -space.sm },
});
