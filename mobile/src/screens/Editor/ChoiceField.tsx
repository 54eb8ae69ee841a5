import { useState, type ReactElement } from 'react';
import { ChoiceSheet, PickerField, type Choice } from '../../components/ui';

interface ChoiceFieldProps {
  label: string;
  choices: readonly Choice[] | undefined;
  value: string | null | undefined;
  onChange: (id: string) => void;
}

export function ChoiceField({ label, choices, value, onChange }: ChoiceFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={choices?.find(choice => choice.id === value)?.name ?? 'Choose'}
        icon="chevron-down-outline"
        onPress={() => setOpen(true)}
      />
      {open && choices && (
        <ChoiceSheet
          title={label}
          choices={choices}
          chosenId={value}
          onChoose={id => {
            setOpen(false);
            onChange(id);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
