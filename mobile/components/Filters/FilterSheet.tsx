import { formatCount, formatNumber } from '@family-office/core/format/amounts';
import type { FilterOption } from '@family-office/core/schemas/filterOptions';
import type { Coverage } from '@family-office/core/schemas/reports';
import { dimensionNoun } from '@family-office/core/views/labels';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/Kit/Button';
import { CheckRow } from '@/components/Kit/CheckRow';
import { SearchField } from '@/components/Kit/SearchField';
import { Segments } from '@/components/Kit/Segments';
import { Sheet } from '@/components/Kit/Sheet';
import { ErrorState, LoadingState } from '@/components/Kit/States';
import { Text } from '@/components/Kit/Text';
import { errorMessage } from '@/lib/api/errors';
import { useFilterChoice, type FilterChoiceProps } from '@/lib/hooks/useFilterChoice';
import { spacing } from '@/lib/theme';

const MODES = [
  { value: 'in', label: 'Only these' },
  { value: 'notIn', label: 'All but these' },
] as const;

interface FilterSheetProps extends FilterChoiceProps {
  /** What the filters let through, once that is known. */
  coverage: Coverage | undefined;
  onClose: () => void;
}

export function FilterSheet({ coverage, onClose, ...choice }: FilterSheetProps): ReactElement {
  return (
    <Sheet
      visible
      scroll={false}
      title={`Filter by ${dimensionNoun(choice.dimension)}`}
      onClose={onClose}
      footer={<Button label={showLabel(coverage)} onPress={onClose} />}
    >
      <FilterValues {...choice} />
    </Sheet>
  );
}

function showLabel(coverage: Coverage | undefined): string {
  if (!coverage) return 'Show results';
  const { matched, available, unit } = coverage;
  return `Show ${matched === available && matched > 1 ? 'all ' : ''}${formatCount(matched, unit)}`;
}

function FilterValues(props: FilterChoiceProps): ReactElement {
  const { mode, setMode, search, setSearch, answer, options, isChosen, toggle, error, refetch } =
    useFilterChoice(props);
  const unlisted = answer ? answer.total - answer.items.length : 0;

  function renderOption({ item }: { item: FilterOption }): ReactElement {
    return (
      <CheckRow
        title={item.label}
        subtitle={
          item.missing ? 'No longer in this portfolio, so it matches nothing' : (item.detail ?? undefined)
        }
        detail={answer && !item.missing ? formatCount(item.count, answer.unit) : undefined}
        checked={isChosen(item)}
        onPress={() => toggle(item)}
      />
    );
  }

  function nothingListed(): ReactElement {
    if (!answer)
      return error ? <ErrorState message={errorMessage(error)} onRetry={refetch} /> : <LoadingState />;
    return (
      <Note>
        {search ? 'Nothing matches. Try fewer letters.' : 'Nothing to choose from yet. Add some under Data.'}
      </Note>
    );
  }

  return (
    <>
      <Segments label="Keep or leave out" options={MODES} value={mode} onChange={setMode} />
      {props.dimension !== 'asset_class' && (
        <SearchField label="Search" value={search} onChangeText={setSearch} />
      )}
      <FlatList
        data={options}
        keyExtractor={({ value }) => JSON.stringify(value)}
        renderItem={renderOption}
        ListEmptyComponent={nothingListed()}
        ListFooterComponent={
          unlisted > 0 ? <Note>{`Search to reach ${formatNumber(String(unlisted), 0)} more.`}</Note> : null
        }
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        style={styles.list}
      />
    </>
  );
}

function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the sheet still while it loads and is searched; the half row shows that it scrolls.
  list: { height: 286, flexGrow: 0, flexShrink: 1 },
  note: { paddingVertical: spacing.lg, textAlign: 'center' },
});
