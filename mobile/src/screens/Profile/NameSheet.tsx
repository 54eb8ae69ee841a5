import { profileChangeSchema } from '@trip-planner/rules';
import type { ReactElement } from 'react';
import { failureMessage } from '../../api/client';
import { Button, Field, Notice, Sheet } from '../../components/ui';
import { useAccount } from '../../context';
import { useSchemaForm } from '../../lib/useSchemaForm';

interface NameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ displayName, onClose }: NameSheetProps): ReactElement {
  const { changeProfile } = useAccount();
  const form = useSchemaForm(profileChangeSchema, { displayName }, change =>
    changeProfile(change).then(onClose),
  );
  return (
    <Sheet
      title="Change name"
      onClose={onClose}
      footer={<Button label="Save name" busy={form.submitting} onPress={form.submit} />}>
      <Field
        label="Name"
        hint="Shown on the trips that you make public."
        autoComplete="name"
        onSubmitEditing={form.submit}
        {...form.field('displayName')}
      />
      {form.failure ? <Notice color="danger" message={failureMessage(form.failure)} /> : null}
    </Sheet>
  );
}
