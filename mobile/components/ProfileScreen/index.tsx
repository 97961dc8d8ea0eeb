import { updateMeSchema } from '@family-office/core/schemas/me';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/Fields/FormScreen';
import { TextField } from '@/components/Fields/TextField';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useMe } from '@/lib/hooks/useMe';
import { useUpdateMe } from '@/lib/hooks/useUpdateMe';

const profileSchema = updateMeSchema.pick({ displayName: true, timezone: true });

// Hermes cannot list the zones. There the field still offers the device's, and takes any other by name.
const ZONES = [
  ...new Set([getCalendars()[0].timeZone ?? 'UTC', 'UTC', ...(Intl.supportedValuesOf?.('timeZone') ?? [])]),
];

export function ProfileScreen(): ReactElement {
  const { displayName, timezone, email } = useMe();
  const form = useSchemaForm(profileSchema, { displayName, timezone });
  const updateMe = useUpdateMe();
  return (
    <FormScreen
      title="Your details"
      subtitle={email}
      backTo="/settings"
      form={form}
      onSave={(values) => updateMe(values, { inForm: true })}
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Other members see it"
        autoComplete="name"
      />
      <TextField
        control={form.control}
        name="timezone"
        label="Time zone"
        hint="Such as Europe/London. It decides when your day ends and when reports arrive."
        suggestions={ZONES}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
