import { dateOnDevice } from '@trip-planner/rules';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';

registerTranslation('en-GB', enGB);

export interface DatePickerProps {
  label: string;
  /** Dates are YYYY-MM-DD. */
  value: string | null;
  earliest?: string;
  latest?: string;
  onChange: (date: string) => void;
  onClose: () => void;
}

/** A full-screen calendar in which one tap picks the day. */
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
    <DatePickerModal
      visible
      mode="single"
      locale="en-GB"
      label={label}
      saveLabel="Done"
      startWeekOnMonday
      allowEditing={false}
      date={toDate(value)}
      validRange={{ startDate: toDate(earliest), endDate: toDate(latest) }}
      onChange={pick}
      onConfirm={pick}
      onDismiss={onClose}
    />
  );
}
