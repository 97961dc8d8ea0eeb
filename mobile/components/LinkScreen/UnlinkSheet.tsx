import type { Link } from '@family-office/core/schemas/links';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Kit/Button';
import { CheckRow } from '@/components/Kit/CheckRow';
import { Sheet } from '@/components/Kit/Sheet';
import { Text } from '@/components/Kit/Text';
import type { LinkActions } from '@/lib/hooks/useLinkActions';

interface UnlinkSheetProps {
  link: Link;
  onUnlink: LinkActions['unlink'];
  onClose: () => void;
}

export function UnlinkSheet({ link, onUnlink, onClose }: UnlinkSheetProps): ReactElement {
  const [data, setData] = useState<'keep' | 'delete'>('keep');

  function unlink(): void {
    onClose();
    onUnlink(link, data);
  }

  return (
    <Sheet
      visible
      title={`Unlink ${link.name}?`}
      onClose={onClose}
      footer={
        <>
          <Button
            variant={data === 'keep' ? 'primary' : 'danger'}
            label={`Unlink and ${data}`}
            onPress={unlink}
          />
          <Button variant="secondary" label="Cancel" onPress={onClose} />
        </>
      }
    >
      <Text tone="secondary">Syncing stops, and the stored access is erased.</Text>
      <CheckRow
        single
        title="Keep the data"
        subtitle="As accounts that you keep by hand"
        checked={data === 'keep'}
        onPress={() => setData('keep')}
      />
      <CheckRow
        single
        title="Delete the data"
        subtitle="Everything that was imported"
        checked={data === 'delete'}
        onPress={() => setData('delete')}
      />
    </Sheet>
  );
}
