import type { View } from '@family-office/core/schemas/views';
import { fileNameOf } from '@/lib/reports/fileName';
import { reportRequestOf } from '@/lib/reports/request';
import { useExportReportMutation } from '@/store/endpoints/reports';
import { useCsvExport } from './useCsvExport';
import { useToday } from './useToday';

/** Saves a view's table as CSV. */
export function useTableExport(): (view: View) => Promise<void> {
  const today = useToday();
  const exportCsv = useCsvExport();
  const [fetchTable] = useExportReportMutation();
  return (view) =>
    exportCsv({
      fileName: fileNameOf(view.name, today, 'csv'),
      fetchText: () => fetchTable(reportRequestOf(view)).unwrap(),
    });
}
