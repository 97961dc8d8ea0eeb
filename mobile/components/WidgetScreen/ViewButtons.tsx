import { dayInZone } from '@family-office/core/calendar/days';
import type { View } from '@family-office/core/schemas/views';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/Kit/IconButton';
import { useActionMenu, type MenuAction } from '@/components/Kit/useActionMenu';
import { editorHref } from '@/lib/editorHref';
import { useCsvExport } from '@/lib/hooks/useCsvExport';
import type { ExploredReport } from '@/lib/hooks/useExploredReport';
import { useMe } from '@/lib/hooks/useMe';
import { useStealth } from '@/lib/hooks/useStealth';
import { useViewActions } from '@/lib/hooks/useViewActions';
import { fileNameOf } from '@/lib/reports/fileName';
import { reportRequestOf } from '@/lib/reports/request';
import { stealthSwitchOf } from '@/lib/stealthSwitch';
import { showToast } from '@/lib/toast';
import { useExportReportMutation } from '@/store/endpoints/reports';

interface ViewButtonsProps {
  view: View;
  isOwn: boolean;
  explored: ExploredReport;
  onShare: () => void;
  onCopied: (copyId: string) => void;
  onDelete: (view: View) => void;
}

/** The header's actions. Another member's view can be copied, shared and exported, but never changed. */
export function ViewButtons({
  view,
  isOwn,
  explored,
  onShare,
  onCopied,
  onDelete,
}: ViewButtonsProps): ReactElement {
  const { copy, toggleBookmark } = useViewActions();
  const saveCsv = useCsvExport();
  const [fetchTable] = useExportReportMutation();
  const { timezone } = useMe();
  const showMenu = useActionMenu();
  const { stealth, toggleStealth } = useStealth();
  const { report, settings } = explored;

  function copyAndOpen(): void {
    onCopied(copy(view));
    showToast({ message: 'This is your copy', tone: 'success' });
  }

  function exportTable(): void {
    void saveCsv({
      fileName: fileNameOf(view.name, dayInZone(new Date(), timezone), 'csv'),
      fetchText: () => fetchTable(reportRequestOf(settings)).unwrap(),
    });
  }

  const forAnyone: MenuAction[] = [
    { label: 'Copy', icon: 'copy-outline', onPress: copyAndOpen },
    { label: 'Export table as CSV', icon: 'download-outline', onPress: exportTable },
    { ...stealthSwitchOf(stealth), onPress: toggleStealth },
  ];
  const forOwner: MenuAction[] = [
    {
      label: 'Edit view and filters',
      icon: 'funnel-outline',
      onPress: () => router.push(editorHref({ viewId: view.id })),
    },
    ...forAnyone,
    { label: 'Delete', icon: 'trash-outline', destructive: true, onPress: () => onDelete(view) },
  ];

  return (
    <>
      {isOwn ? (
        <IconButton
          icon={view.bookmarked ? 'bookmark' : 'bookmark-outline'}
          label={view.bookmarked ? 'Remove bookmark' : 'Bookmark'}
          variant={view.bookmarked ? 'filled' : 'outline'}
          onPress={() => toggleBookmark(view)}
        />
      ) : (
        <IconButton icon="copy-outline" label="Copy to my views" onPress={copyAndOpen} />
      )}
      <IconButton icon="share-outline" label="Share" disabled={!report} onPress={onShare} />
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        onPress={() => showMenu({ title: view.name, actions: isOwn ? forOwner : forAnyone })}
      />
    </>
  );
}
