import { MAX_PAGE_SIZE } from '@family-office/core/schemas/common';
import type { LabelDimension, RenameLabel } from '@family-office/core/schemas/labels';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import type { SaveOutcome } from '@/components/Fields/FormScreen';
import { errorMessage } from '@/lib/api/errors';
import { useGetFilterOptionsQuery } from '@/store/endpoints/filterOptions';
import { LEDGER_TAGS } from '@/store/tags';
import { usePortfolio } from './usePortfolio';
import { useWrite } from './useWrite';

interface Labels {
  /** Undefined until the server has answered. */
  labels: string[] | undefined;
  error: string | undefined;
  retry: () => void;
}

/** The advisors, strategies or categories in use, by name. */
export function useLabels(dimension: LabelDimension, search?: string): Labels {
  const query = {
    portfolioId: usePortfolio().id,
    dimension,
    search: search || undefined,
    limit: MAX_PAGE_SIZE,
  };
  const isCategory = dimension === 'category';
  const first = useGetFilterOptionsQuery({ ...query, widgetType: isCategory ? 'income' : 'net_worth' });
  const second = useGetFilterOptionsQuery(isCategory ? { ...query, widgetType: 'expenses' } : skipToken);

  const lists = isCategory ? [first, second] : [first];
  const names = lists
    .flatMap(({ currentData }) => currentData?.items ?? [])
    .flatMap(({ value }) => value ?? []);
  const failed = lists.find(({ isError }) => isError);
  return {
    labels: lists.every(({ currentData }) => currentData)
      ? [...new Set(names)].sort((a, b) => a.localeCompare(b))
      : undefined,
    error: failed && errorMessage(failed.error),
    retry: () => lists.forEach(({ refetch }) => void refetch()),
  };
}

export function useRenameLabel(): (rename: Omit<RenameLabel, 'portfolioId'>) => Promise<SaveOutcome> {
  const write = useWrite();
  const portfolioId = usePortfolio().id;
  return (rename) =>
    write(
      {
        method: 'POST',
        path: '/labels/rename',
        body: { ...rename, portfolioId },
        resource: 'accounts',
        action: 'rename',
        label: `Renaming “${rename.from}”`,
        invalidates: [...LEDGER_TAGS, 'views'],
      },
      { inForm: true },
    );
}

type Label = string | null | undefined;

export interface LabelEdit {
  original: Label;
  suggestions: string[];
  /** Whether the typed label may be a new name for the old one, as opposed to a move to another. */
  mayBeRename: (typed: Label) => boolean;
  everywhere: boolean;
  setEverywhere: (everywhere: boolean) => void;
  /** Saves the record through `saveRecord`, with the label that it should be sent with, and then any rename. */
  save: (typed: Label, saveRecord: (label: Label) => Promise<SaveOutcome>) => Promise<SaveOutcome>;
}

/** Views filter by a label's name, so changing one in a form asks whether the name itself is changing. */
export function useLabelEdit(dimension: LabelDimension, original: Label): LabelEdit {
  const suggestions = useLabels(dimension).labels ?? [];
  const rename = useRenameLabel();
  const [everywhere, setEverywhere] = useState(false);

  function mayBeRename(typed: Label): boolean {
    const name = typed?.trim();
    return Boolean(original && name && name !== original && !suggestions.includes(name));
  }

  async function save(
    typed: Label,
    saveRecord: (label: Label) => Promise<SaveOutcome>,
  ): Promise<SaveOutcome> {
    if (!(original && typed && everywhere && mayBeRename(typed))) return saveRecord(typed);
    const outcome = await saveRecord(original);
    return outcome.status === 'refused' ? outcome : rename({ dimension, from: original, to: typed });
  }

  return { original, suggestions, mayBeRename, everywhere, setEverywhere, save };
}
