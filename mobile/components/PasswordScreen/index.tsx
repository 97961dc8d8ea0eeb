import {
  changePasswordSchema,
  MIN_PASSWORD_LENGTH,
  type ChangePassword,
} from '@family-office/core/schemas/me';
import type { ReactElement } from 'react';
import { FormScreen, type SaveOutcome } from '@/components/Fields/FormScreen';
import { TextField } from '@/components/Fields/TextField';
import { outcomeOf } from '@/lib/forms/outcomeOf';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useMe } from '@/lib/hooks/useMe';
import { showToast } from '@/lib/toast';
import { useChangePasswordMutation } from '@/store/endpoints/password';

export function PasswordScreen(): ReactElement {
  const { hasPassword } = useMe();
  const form = useSchemaForm(changePasswordSchema, {
    password: '',
    ...(hasPassword && { currentPassword: '' }),
  });
  const [changePassword] = useChangePasswordMutation();

  async function save({ password, currentPassword }: ChangePassword): Promise<SaveOutcome> {
    const outcome = await outcomeOf(
      changePassword({ password, currentPassword: currentPassword || undefined }),
    );
    if (outcome.status === 'saved')
      showToast({ message: 'Password saved. Your other devices are signed out.', tone: 'success' });
    return outcome;
  }

  return (
    <FormScreen
      title={hasPassword ? 'Change password' : 'Set a password'}
      backTo="/settings"
      form={form}
      onSave={save}
    >
      {hasPassword && (
        <TextField
          secure
          control={form.control}
          name="currentPassword"
          label="Current password"
          hint="Not needed just after signing in with a code"
          autoComplete="current-password"
        />
      )}
      <TextField
        secure
        control={form.control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Saving signs out your other devices.`}
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
