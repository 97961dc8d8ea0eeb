import { MAX_PAGE_SIZE } from '@family-office/core/schemas/common';
import type { FilterOption, FilterOptions } from '@family-office/core/schemas/filterOptions';
import {
  MAX_FILTER_VALUES,
  ruleValues,
  type FilterDimension,
  type FilterRule,
} from '@family-office/core/schemas/filters';
import type { ViewSettings } from '@family-office/core/schemas/views';
import { modeOf, ruleOf, type FilterMode } from '@family-office/core/views/filterRules';
import { useState } from 'react';
import { showToast } from '@/lib/toast';
import { useGetFilterOptionsQuery } from '@/store/endpoints/filterOptions';
import { useDebounced } from './useDebounced';
import { usePortfolio } from './usePortfolio';

export interface FilterChoiceProps {
  view: Pick<ViewSettings, 'widgetType' | 'filters'>;
  dimension: FilterDimension;
  onChange: (rule: FilterRule | undefined) => void;
}

interface FilterChoice {
  mode: FilterMode;
  setMode: (mode: FilterMode) => void;
  search: string;
  setSearch: (search: string) => void;
  answer: FilterOptions | undefined;
  options: FilterOption[];
  isChosen: (option: FilterOption) => boolean;
  toggle: (option: FilterOption) => void;
  error: unknown;
  refetch: () => void;
}

/** One dimension's values and the user's ticks. Every tick goes straight to the editor, whose preview follows. */
export function useFilterChoice({ view, dimension, onChange }: FilterChoiceProps): FilterChoice {
  const portfolioId = usePortfolio().id;
  const rule = view.filters[dimension];
  const values = rule ? ruleValues(rule) : [];
  // The list is asked for with the filters as they were, so it holds still while it is ticked.
  const [filters] = useState(view.filters);
  const [mode, setMode] = useState<FilterMode>(rule ? modeOf(rule) : 'in');
  const [search, setSearch] = useState('');
  const [found, setFound] = useState<FilterOption[]>([]);
  const sought = useDebounced(search.trim());
  const { data, error, refetch } = useGetFilterOptionsQuery({
    portfolioId,
    widgetType: view.widgetType,
    dimension,
    filters,
    search: sought || undefined,
    limit: MAX_PAGE_SIZE,
  });
  const answer = error && sought ? undefined : data;

  const isChosen = ({ value }: FilterOption): boolean => values.includes(value);
  const choose = (nextMode: FilterMode, next: (string | null)[]): void =>
    onChange(next.length > 0 ? ruleOf(nextMode, next) : undefined);

  function toggle(option: FilterOption): void {
    if (isChosen(option))
      return choose(
        mode,
        values.filter((value) => value !== option.value),
      );
    if (values.length >= MAX_FILTER_VALUES) {
      return showToast({
        tone: 'error',
        message: `A filter takes at most ${MAX_FILTER_VALUES} values. For more holdings, make a grouping.`,
      });
    }
    if (sought) setFound([...found, option]);
    choose(mode, [...values, option.value]);
  }

  return {
    mode,
    setMode(nextMode) {
      setMode(nextMode);
      if (values.length > 0) choose(nextMode, values);
    },
    search,
    setSearch,
    answer,
    options:
      answer && !sought
        ? withUnlistedFirst(answer.items, [...answer.chosen, ...found])
        : (answer?.items ?? []),
    isChosen,
    toggle,
    error,
    refetch,
  };
}

/** A chosen value that was deleted, or lies past the end of a long list, must still be there to untick. */
function withUnlistedFirst(items: FilterOption[], chosen: FilterOption[]): FilterOption[] {
  const unlisted = new Map(chosen.map((option) => [option.value, option]));
  for (const { value } of items) unlisted.delete(value);
  return [...unlisted.values(), ...items];
}
