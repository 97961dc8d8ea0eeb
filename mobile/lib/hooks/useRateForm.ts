import { rateDraftSchema, type RateDraft } from '@family-office/core/entry/simpleDrafts';
import { formatDay } from '@family-office/core/format/dates';
import { trimZeros } from '@family-office/core/money/decimal';
import type { FxRate } from '@family-office/core/schemas/marketData';
import type { FormController, SaveOutcome } from '@/components/Fields/FormScreen';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useConfirmReplacing } from './useConfirmReplacing';
import { useDeleteRecord } from './useDeleteRecord';
import { usePortfolio } from './usePortfolio';
import { useSaveRecord } from './useSaveRecord';
import { useToday } from './useToday';

const nameOf = ({ base, quote, date }: RateDraft): string =>
  `rate from ${base} to ${quote} on ${formatDay(date)}`;

export function useRateForm(
  stored: FxRate | undefined,
  start: Partial<RateDraft> = {},
): FormController<RateDraft, RateDraft> {
  const today = useToday();
  const { baseCurrency } = usePortfolio();
  const { base = '', quote = baseCurrency, date = today, rate = '' } = stored ?? start;
  const { save } = useSaveRecord('fxRates', stored);
  const deleteRecord = useDeleteRecord('fxRates');
  const confirmReplacing = useConfirmReplacing('fxRates');

  async function onSave(body: RateDraft): Promise<SaveOutcome> {
    const { rate: _rate, ...key } = body;
    const moved = !stored || nameOf(stored) !== nameOf(body);
    if (moved && !(await confirmReplacing({ key, what: `a ${nameOf(body)}` })))
      return { status: 'cancelled' };
    return save({ label: `The ${nameOf(body)}`, body });
  }

  return {
    form: useSchemaForm(rateDraftSchema(today), { base, quote, date, rate: trimZeros(rate) }),
    onSave,
    removal: stored && {
      label: 'Delete rate',
      remove: () =>
        deleteRecord({
          id: stored.id,
          name: `the ${nameOf(stored)}`,
          loss: 'Values that used it take the rate before it. If there is none, they are left out, with a warning.',
        }),
    },
  };
}
