import type { View, ViewDraft } from '@family-office/core/schemas/views';
import { groupBysOf, WIDGET_TYPES, type GroupBy } from '@family-office/core/schemas/widgets';
import { DIMENSION_LABELS, PERIOD_OPTIONS, WIDGET_LABELS } from '@family-office/core/views/labels';
import { takesBenchmark } from '@family-office/core/views/settings';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ChoiceField, Choices } from '@/components/Fields/ChoiceField';
import { CurrencyField } from '@/components/Fields/CurrencyField';
import { FieldFrame } from '@/components/Fields/FieldFrame';
import { FormScreen } from '@/components/Fields/FormScreen';
import { TextField } from '@/components/Fields/TextField';
import { Chip } from '@/components/Kit/Chip';
import { ChipRow } from '@/components/Kit/ChipRow';
import { Segments } from '@/components/Kit/Segments';
import { SwitchRow } from '@/components/Kit/SwitchRow';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useReport } from '@/lib/hooks/useReport';
import { useViewEditor } from '@/lib/hooks/useViewEditor';
import { BenchmarkChoice } from './BenchmarkChoice';
import { FilterList } from './FilterList';
import { Preview } from './Preview';

const WIDGET_OPTIONS = WIDGET_TYPES.map((value) => ({ value, label: WIDGET_LABELS[value] }));

/** On a shorter screen a pinned preview would leave no room between itself and the keyboard. */
const PIN_FROM_HEIGHT = 780;

interface ViewFormProps {
  start: ViewDraft;
  saved?: View;
}

export function ViewForm({ start, saved }: ViewFormProps): ReactElement {
  const editor = useViewEditor(start, saved);
  const { form, settings, suggestedName, change } = editor;
  const preview = useReport({ ...settings, portfolioId: usePortfolio().id });
  const { height, fontScale } = useWindowDimensions();
  const pinPreview = height / fontScale >= PIN_FROM_HEIGHT;
  const groupBys = groupBysOf(settings.widgetType).map((value) => ({
    value,
    label: DIMENSION_LABELS[value],
  }));
  // A name that came with the view may no longer describe it.
  const offerName =
    form.formState.isDirty &&
    settings.name !== '' &&
    settings.name === start.name &&
    settings.name !== suggestedName;

  return (
    <FormScreen
      title={saved ? 'Edit view' : 'New view'}
      form={form}
      onSave={editor.save}
      onSaved={editor.onSaved}
      backTo="/views"
      pinned={pinPreview && <Preview {...preview} />}
    >
      {!pinPreview && <Preview {...preview} />}
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder={suggestedName}
        returnKeyType="done"
      />
      {offerName && (
        <ChipRow>
          <Chip
            icon="sparkles-outline"
            label={suggestedName}
            accessibilityLabel={`Use the suggestion ${suggestedName}`}
            onPress={() => change({ name: suggestedName })}
          />
        </ChipRow>
      )}
      <ChoiceField control={form.control} name="widgetType" label="Widget" options={WIDGET_OPTIONS} />
      <Choices<GroupBy | null>
        label="Group by"
        options={[{ value: null, label: 'None' }, ...groupBys]}
        value={settings.groupBy}
        onChange={(groupBy) => change({ groupBy })}
      />
      <FieldFrame plain label="Period">
        <Segments
          label="Period"
          options={PERIOD_OPTIONS}
          value={settings.period}
          onChange={(period) => change({ period })}
        />
      </FieldFrame>
      {takesBenchmark(settings.widgetType) && (
        <BenchmarkChoice
          value={settings.benchmarkSymbol}
          onChange={(benchmarkSymbol) => change({ benchmarkSymbol })}
        />
      )}
      <FilterList editor={editor} report={preview.report} />
      <CurrencyField control={form.control} name="currency" label="Currency" />
      <SwitchRow
        title="Show on Home"
        subtitle="It will be there when you sign in"
        value={settings.bookmarked}
        onValueChange={(bookmarked) => change({ bookmarked })}
      />
    </FormScreen>
  );
}
