import type { Href } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '@/components/Kit/Banner';
import { Button } from '@/components/Kit/Button';
import { Screen } from '@/components/Kit/Screen';
import { Text } from '@/components/Kit/Text';
import { useDiscardGuard } from '@/components/Kit/useDiscardGuard';
import { showRefusal, type Refusal } from '@/lib/forms/showRefusal';
import type { SchemaForm } from '@/lib/forms/useSchemaForm';
import { goBack } from '@/lib/goBack';
import { styles } from './style';

/** A write's outcome, or `cancelled` when the user declined a question. */
export type SaveOutcome =
  { status: 'saved' | 'queued' | 'cancelled' } | { status: 'refused'; error: Refusal };

/** The part of a form that its controller hook supplies. */
export interface FormController<Values extends FieldValues, Parsed> {
  form: SchemaForm<Values, Parsed>;
  onSave: (values: Parsed) => Promise<SaveOutcome>;
  /** Where to go once it is saved, in place of back. */
  onSaved?: () => void;
  /** `remove` answers whether the record was deleted. */
  removal?: { label: string; remove: () => Promise<boolean> };
}

interface FormScreenProps<Values extends FieldValues, Parsed> extends FormController<Values, Parsed> {
  title: string;
  subtitle?: string;
  backTo?: Href;
  /** Stays in view while the fields scroll. */
  pinned?: ReactNode;
  /** A second way to save, which leads on to `next`. */
  saveAnd?: { label: string; next: () => void };
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Parsed>(
  props: FormScreenProps<Values, Parsed>,
): ReactElement {
  const { title, subtitle, form, onSave, onSaved, backTo, removal, saveAnd, children } = props;
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty);
  // A second tap can land before the button is drawn disabled, or while the screen slides away.
  const busy = useRef(false);

  function leave(next = () => goBack(backTo)): void {
    allowLeaving();
    next();
  }

  const saveThen = (next?: () => void): (() => void) =>
    form.handleSubmit(async (values) => {
      if (busy.current) return;
      busy.current = true;
      const outcome = await onSave(values);
      if (outcome.status === 'saved' || outcome.status === 'queued') return leave(next);
      busy.current = false;
      if (outcome.status === 'refused') showRefusal(form, outcome.error);
    });

  function problem(): ReactNode {
    if (errors.root) return <Banner tone="loss" title="Not saved" message={errors.root.message} />;
    if (Object.keys(errors).length === 0) return null;
    return (
      <Text variant="label" tone="loss">
        Not saved yet. Check the fields marked in red.
      </Text>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      leading="close"
      backTo={backTo}
      actions={<Button compact label="Save" loading={isSubmitting} onPress={saveThen(onSaved)} />}
      pinned={props.pinned}
      footer={problem()}
    >
      {children}
      {saveAnd && (
        <View style={styles.lastButton}>
          <Button
            variant="secondary"
            label={saveAnd.label}
            disabled={isSubmitting}
            onPress={saveThen(saveAnd.next)}
          />
        </View>
      )}
      {removal && (
        <View style={styles.lastButton}>
          <Button
            variant="secondary"
            icon="trash-outline"
            label={removal.label}
            onPress={async () => {
              if (await removal.remove()) leave();
            }}
          />
        </View>
      )}
    </Screen>
  );
}
