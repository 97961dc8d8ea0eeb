import type { Filters } from '@family-office/core/schemas/filters';
import type { TargetNames } from '@family-office/core/views/describe';
import { ID_DIMENSIONS, namedValues } from '@family-office/core/views/filterRules';
import { skipToken } from '@reduxjs/toolkit/query';
import { useGetFilterLabelsQuery } from '@/store/endpoints/filterOptions';
import { usePortfolio } from './usePortfolio';

const NONE: TargetNames = {};

/** The current names of the accounts, holdings and groupings that the filters refer to. */
export function useTargetNames(filters: Filters): TargetNames {
  const portfolioId = usePortfolio().id;
  const naming = ID_DIMENSIONS.filter((dimension) => namedValues(filters, dimension).length > 0);
  const asked = Object.fromEntries(naming.map((dimension) => [dimension, filters[dimension]]));
  // An id has one name, so the previous answer stays right while the next loads.
  const { data } = useGetFilterLabelsQuery(naming.length > 0 ? { portfolioId, filters: asked } : skipToken);
  return data?.labels ?? NONE;
}
