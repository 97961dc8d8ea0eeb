import type { View } from '@family-office/core/schemas/views';
import { useConfirm } from '@/components/Kit/Confirm';
import { errorMessage } from '@/lib/api/errors';
import { saveTextFile } from '@/lib/device/files';
import { fileNameOf } from '@/lib/reports/fileName';
import { reportRequestOf } from '@/lib/reports/request';
import { showToast } from '@/lib/toast';
import { useExportReportMutation } from '@/store/endpoints/reports';
import { useStealth } from './useStealth';
import { useToday } from './useToday';

/** Saves a view's table as CSV. */
export function useTableExport(): (view: View) => Promise<void> {
  const { stealth } = useStealth();
  const today = useToday();
  const confirm = useConfirm();
  const [fetchTable] = useExportReportMutation();

  return async (view) => {
    const allowed =
      !stealth ||
      (await confirm({
        title: 'Export with amounts?',
        message: 'Stealth is on, but the file will show every amount.',
        confirmLabel: 'Export',
      }));
    if (!allowed) return;
    try {
      await saveTextFile(
        fileNameOf(view.name, today, 'csv'),
        await fetchTable(reportRequestOf(view)).unwrap(),
      );
    } catch (error) {
      showToast({ message: `Couldn't export the table. ${errorMessage(error)}`, tone: 'error' });
    }
  };
}
