import { MAX_NAME_LENGTH, textSchema } from '@family-office/core/schemas/common';
import {
  viewDraftSchema,
  type View,
  type ViewDraft,
  type ViewSettings,
} from '@family-office/core/schemas/views';
import type { TargetNames } from '@family-office/core/views/describe';
import { suggestName } from '@family-office/core/views/naming';
import { asWidget, settingsOf } from '@family-office/core/views/settings';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { SaveOutcome } from '@/components/Fields/FormScreen';
import { newId } from '@/lib/device/ids';
import { useSchemaForm, type SchemaForm } from '@/lib/forms/useSchemaForm';
import { showToast } from '@/lib/toast';
import { usePortfolio } from './usePortfolio';
import { useTargetNames } from './useTargetNames';
import { useViewActions } from './useViewActions';

// An empty name takes the suggestion.
const formSchema = viewDraftSchema.required().extend({ name: textSchema(MAX_NAME_LENGTH) });

type ViewValues = ViewSettings & { bookmarked: boolean };

export interface ViewEditor {
  form: SchemaForm<ViewValues, ViewValues>;
  /** As typed. It keeps what the widget cannot use, so trying another widget and coming back loses nothing. */
  entered: ViewValues;
  /** What would be saved. */
  settings: ViewValues;
  names: TargetNames;
  suggestedName: string;
  change(changes: Partial<ViewValues>): void;
  save(values: ViewValues): Promise<SaveOutcome>;
  onSaved(): void;
}

/** Only these are sent, so that a save does not undo what another device or a renamed label changed meanwhile. */
function changedFields(before: View, after: ViewValues): ViewDraft {
  const differs = ([field, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(before[field as keyof ViewValues]);
  return Object.fromEntries(Object.entries(after).filter(differs));
}

/** Edits `saved`, or makes a new view from `start` when there is none. */
export function useViewEditor(start: ViewDraft, saved?: View): ViewEditor {
  const { baseCurrency } = usePortfolio();
  const { create, update } = useViewActions();
  const [id] = useState(() => saved?.id ?? newId());
  const form = useSchemaForm<ViewValues, ViewValues>(formSchema, {
    ...settingsOf(start, baseCurrency),
    bookmarked: start.bookmarked ?? false,
  });
  const entered = useWatch({ control: form.control }) as ViewValues;
  const settings = asWidget(entered, entered.widgetType);
  const names = useTargetNames(settings.filters);
  const suggestedName = suggestName(settings, names, baseCurrency);

  function change(changes: Partial<ViewValues>): void {
    form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true });
  }

  async function save(values: ViewValues): Promise<SaveOutcome> {
    const view = { ...asWidget(values, values.widgetType), name: values.name || suggestedName };
    if (!saved) return create({ ...view, id }, { inForm: true });
    const changes = changedFields(saved, view);
    return Object.keys(changes).length > 0 ? update(saved, changes, { inForm: true }) : { status: 'saved' };
  }

  function onSaved(): void {
    router.dismissTo('/views');
    showToast({
      message: 'View saved',
      tone: 'success',
      action: { label: 'Open', onPress: () => router.push(`/widget/${id}`) },
    });
  }

  return { form, entered, settings, names, suggestedName, change, save, onSaved };
}
