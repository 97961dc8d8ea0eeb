import { useStore } from 'react-redux';
import { useConfirm } from '@/components/Kit/Confirm';
import { errorMessage } from '@/lib/api/errors';
import { saveTextFile } from '@/lib/device/files';
import { showToast } from '@/lib/toast';
import type { RootState } from '@/store';
import { useStealth } from './useStealth';

interface CsvExport {
  fileName: string;
  fetchText: () => Promise<string>;
  /** Off for a template, and for rates and closes, which are public. */
  hasAmounts?: boolean;
}

// Excel reads a file as UTF-8 only after this mark, and decoding the server's answer drops it.
const withByteOrderMark = (text: string): string => text.replace(/^\uFEFF?/, '\uFEFF');

/** Saves a file from the server, asking first if it would show what Stealth hides. */
export function useCsvExport(): (file: CsvExport) => Promise<void> {
  const { stealth } = useStealth();
  const confirm = useConfirm();
  const store = useStore<RootState>();

  return async ({ fileName, fetchText, hasAmounts = true }) => {
    const allowed =
      !(stealth && hasAmounts) ||
      (await confirm({
        title: 'Export with amounts?',
        message: 'Stealth is on, but the file will show every amount.',
        confirmLabel: 'Export',
      }));
    if (!allowed) return;
    try {
      const text = await fetchText();
      // The share sheet would open over the lock screen.
      if (!store.getState().lock.locked) await saveTextFile(fileName, withByteOrderMark(text));
    } catch (error) {
      showToast({ message: `Couldn't export the file. ${errorMessage(error)}`, tone: 'error' });
    }
  };
}
