import type { ViewSettings } from '@family-office/core/schemas/views';
import { describeFilters } from '@family-office/core/views/describe';
import { namedValues } from '@family-office/core/views/filterRules';
import { DIMENSION_LABELS } from '@family-office/core/views/labels';
import { memo } from 'react';
import { Chip } from '@/components/Kit/Chip';
import { ChipRow } from '@/components/Kit/ChipRow';
import { useTargetNames } from '@/lib/hooks/useTargetNames';

interface FilterChipsProps {
  view: Pick<ViewSettings, 'filters' | 'currency'>;
  /** Opens the editor. Left out for another member's view. */
  onPress?: () => void;
}

/** What a view's figures cover, in a line. */
export const FilterChips = memo(function FilterChips({
  view: { filters, currency },
  onPress,
}: FilterChipsProps) {
  const names = useTargetNames(filters);
  const summaries = describeFilters(filters, names);
  return (
    <ChipRow wrap>
      {summaries.length === 0 && <Chip icon="funnel-outline" label="No filters" onPress={onPress} />}
      {summaries.map(({ dimension, text }, index) => {
        const deleted = namedValues(filters, dimension).some((value) => names[value] === null);
        const leadIcon = index === 0 ? 'funnel-outline' : undefined;
        return (
          <Chip
            key={dimension}
            label={text}
            accessibilityLabel={`${DIMENSION_LABELS[dimension]} filter: ${text}`}
            icon={deleted ? 'warning-outline' : leadIcon}
            tone={deleted ? 'warning' : undefined}
            onPress={onPress}
          />
        );
      })}
      <Chip label={currency} accessibilityLabel={`Shown in ${currency}`} onPress={onPress} />
    </ChipRow>
  );
});
