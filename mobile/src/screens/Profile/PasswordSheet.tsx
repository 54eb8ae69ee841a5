import { passwordChangeSchema } from '@trip-planner/rules';
import type { ReactElement } from 'react';
import { failureMessage } from '../../api/client';
import { Button, Notice, PasswordField, Sheet, showToast } from '../../components/ui';
import { useAccount } from '../../context';
import { useSchemaForm } from '../../lib/useSchemaForm';

interface PasswordSheetProps {
  onClose: () => void;
}

export function PasswordSheet({ onClose }: PasswordSheetProps): ReactElement {
  const { changePassword } = useAccount();
  const form = useSchemaForm(
    passwordChangeSchema,
    { currentPassword: '', newPassword: '' },
    async change => {
      await changePassword(change);
      onClose();
      showToast({ message: 'Password changed. Your other devices are signed out.' });
    },
  );
  return (
    <Sheet
      title="Change password"
      onClose={onClose}
      footer={<Button label="Save password" busy={form.submitting} onPress={form.submit} />}>
      <PasswordField label="Current password" {...form.field('currentPassword')} />
      <PasswordField
        isNew
        label="New password"
        hint="At least 8 characters."
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
      {form.failure ? <Notice color="danger" message={failureMessage(form.failure)} /> : null}
    </Sheet>
  );
}
