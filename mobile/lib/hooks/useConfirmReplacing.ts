import { formatDay } from '@family-office/core/format/dates';
import type { Holding } from '@family-office/core/schemas/holdings';
import { useConfirm } from '@/components/Kit/Confirm';
import { inScope } from '@/lib/ledger/listing';
import {
  COLLECTIONS,
  useLazyLookUpRecordsQuery,
  type AnyRecord,
  type Scope,
} from '@/store/endpoints/records';
import { useOnline } from './useOnline';
import { usePendingRows } from './usePendingEdits';
import { usePortfolio } from './usePortfolio';

interface Replacing {
  /** The fields that only one record can have. */
  key: Scope;
  /** As in "There is already …". */
  what: string;
  /** What is known without the server: false when the day is past the latest record's. */
  possible?: boolean;
}

/** There is one valuation of a holding, and one rate of a pair, a day. Answers whether to go on and save. */
export function useConfirmReplacing(
  collection: 'valuations' | 'fxRates',
): (replacing: Replacing) => Promise<boolean> {
  const confirm = useConfirm();
  const online = useOnline();
  const portfolioId = usePortfolio().id;
  const [lookUp] = useLazyLookUpRecordsQuery();
  const unsent = usePendingRows<AnyRecord>(COLLECTIONS[collection].tag, undefined);

  return async ({ key, what, possible = true }) => {
    const stored = online
      ? (await lookUp({ collection, params: { portfolioId, ...key } })).data?.items
      : undefined;
    const taken = [...(stored ?? []), ...unsent].some((row) => inScope(collection, key, row));
    if (!taken && (stored || !possible)) return true;
    return confirm({
      title: taken ? 'Replace it?' : 'Replace it, if there is one?',
      message: `${taken ? 'There is already' : 'The server cannot be asked whether there is already'} ${what}. There is only one a day, so this one takes its place.`,
      confirmLabel: 'Replace',
    });
  };
}

export function useConfirmRevaluing(): (holding: Holding, asOf: string) => Promise<boolean> {
  const confirmReplacing = useConfirmReplacing('valuations');
  return ({ id, name, firstValuedOn, lastValuedOn }, asOf) =>
    confirmReplacing({
      key: { holdingId: id, asOf },
      what: `a value of “${name}” on ${formatDay(asOf)}`,
      possible:
        firstValuedOn !== null && lastValuedOn !== null && firstValuedOn <= asOf && asOf <= lastValuedOn,
    });
}
