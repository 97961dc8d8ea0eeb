import { inviteMemberSchema } from '@family-office/core/schemas/members';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/Fields/ChoiceField';
import { TextField } from '@/components/Fields/TextField';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Text } from '@/components/Kit/Text';
import { useDiscardGuard } from '@/components/Kit/useDiscardGuard';
import { outcomeOf } from '@/lib/forms/outcomeOf';
import { showRefusal } from '@/lib/forms/showRefusal';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useOnline } from '@/lib/hooks/useOnline';
import { ROLE_LABELS } from '@/lib/roles';
import { showToast } from '@/lib/toast';
import { useInviteMemberMutation } from '@/store/endpoints/members';
import { styles } from './style';

const invitationSchema = inviteMemberSchema.pick({ email: true, role: true });

const ROLE_CHOICES = [
  { value: 'viewer', label: ROLE_LABELS.viewer, hint: 'Reads everything, and builds their own views' },
  { value: 'editor', label: ROLE_LABELS.editor, hint: 'Also changes data and links accounts' },
];

export function InviteCard({ portfolioId }: { portfolioId: string }): ReactElement {
  const form = useSchemaForm(invitationSchema, { email: '', role: 'viewer' });
  const { errors, dirtyFields, isSubmitting } = form.formState;
  const [inviteMember] = useInviteMemberMutation();
  const online = useOnline();
  useDiscardGuard(dirtyFields.email === true);

  const invite = form.handleSubmit(async (invitation) => {
    const outcome = await outcomeOf(inviteMember({ ...invitation, portfolioId }));
    if (outcome.status === 'refused') return showRefusal(form, outcome.error);
    form.reset();
    showToast({ message: `Invited ${invitation.email}. They accept after signing in.`, tone: 'success' });
  });

  return (
    <Card title="Invite someone" style={styles.form}>
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChoiceField control={form.control} name="role" label="Role" options={ROLE_CHOICES} />
      {errors.root && !errors.email && (
        <Text variant="label" tone="loss" role="alert">
          {errors.root.message}
        </Text>
      )}
      <Button
        label="Send invitation"
        icon="mail-outline"
        disabled={!online}
        loading={isSubmitting}
        onPress={invite}
      />
    </Card>
  );
}
