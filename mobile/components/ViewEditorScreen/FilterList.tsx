import type { FilterDimension, FilterRule } from '@family-office/core/schemas/filters';
import type { Report } from '@family-office/core/schemas/reports';
import { filterDimensionsOf } from '@family-office/core/schemas/widgets';
import { describeFilters } from '@family-office/core/views/describe';
import { withRule } from '@family-office/core/views/filterRules';
import { DIMENSION_LABELS, dimensionNoun, WIDGET_LABELS } from '@family-office/core/views/labels';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FieldFrame } from '@/components/Fields/FieldFrame';
import { FilterSheet } from '@/components/Filters/FilterSheet';
import { Chip } from '@/components/Kit/Chip';
import { ChipRow } from '@/components/Kit/ChipRow';
import { Icon } from '@/components/Kit/Icon';
import { IconButton } from '@/components/Kit/IconButton';
import { Row } from '@/components/Kit/Row';
import type { ViewEditor } from '@/lib/hooks/useViewEditor';
import { colors } from '@/lib/theme';
import { styles } from './style';

/** The filters in use, and a chip for each other dimension that the widget offers. */
export function FilterList({
  editor,
  report,
}: {
  editor: ViewEditor;
  report: Report | undefined;
}): ReactElement {
  const { entered, settings, names, change } = editor;
  const [open, setOpen] = useState<FilterDimension>();
  const unused = filterDimensionsOf(settings.widgetType).filter((dimension) => !settings.filters[dimension]);
  const setAside = describeFilters(entered.filters, names).find(
    ({ dimension }) => !settings.filters[dimension],
  );

  const setRule = (dimension: FilterDimension, rule?: FilterRule): void =>
    change({ filters: withRule(entered.filters, dimension, rule) });

  return (
    <FieldFrame
      plain
      label="Filters"
      hint={
        setAside &&
        `The ${dimensionNoun(setAside.dimension)} filter does not apply to ${WIDGET_LABELS[settings.widgetType]}, and will not be saved.`
      }
    >
      {describeFilters(settings.filters, names).map(({ dimension, text }) => {
        const label = DIMENSION_LABELS[dimension];
        const warning = report?.warnings.find((candidate) => candidate.dimension === dimension);
        return (
          <View key={dimension} style={[styles.filter, warning && styles.brokenFilter]}>
            <Row
              title={text}
              subtitle={warning?.message ?? label}
              leading={
                <Icon
                  name={warning ? 'warning-outline' : 'funnel'}
                  size={17}
                  color={warning ? colors.warning : colors.accentText}
                />
              }
              accessibilityLabel={[`${label} filter: ${text}`, warning?.message].filter(Boolean).join('. ')}
              onPress={() => setOpen(dimension)}
              accessory={
                <IconButton
                  variant="plain"
                  icon="close"
                  color={colors.textSecondary}
                  label={`Remove the ${dimensionNoun(dimension)} filter`}
                  onPress={() => setRule(dimension)}
                />
              }
            />
          </View>
        );
      })}
      <View style={styles.chips}>
        <ChipRow wrap>
          {unused.map((dimension) => (
            <Chip
              key={dimension}
              icon="add"
              label={DIMENSION_LABELS[dimension]}
              accessibilityLabel={`Filter by ${dimensionNoun(dimension)}`}
              onPress={() => setOpen(dimension)}
            />
          ))}
        </ChipRow>
      </View>
      {open && (
        <FilterSheet
          view={settings}
          dimension={open}
          coverage={report?.coverage}
          onChange={(rule) => setRule(open, rule)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </FieldFrame>
  );
}
