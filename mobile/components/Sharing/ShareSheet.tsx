import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';
import { Button } from '@/components/Kit/Button';
import { Sheet } from '@/components/Kit/Sheet';
import { sharePictureOf } from '@/lib/device/picture';
import { fileNameOf } from '@/lib/reports/fileName';
import { showToast } from '@/lib/toast';
import { SharedPicture, type SharedPictureProps } from './SharedPicture';

interface ShareSheetProps extends SharedPictureProps {
  onClose: () => void;
}

/** Shows the very picture that will leave the app, before it does. */
export function ShareSheet({ onClose, ...subject }: ShareSheetProps): ReactElement {
  const picture = useRef<View>(null);
  const [busy, setBusy] = useState(false);

  async function share(): Promise<void> {
    if (!picture.current) return;
    setBusy(true);
    try {
      await sharePictureOf(picture.current, fileNameOf(subject.view.name, subject.report.asOf, 'png'));
      onClose();
    } catch {
      setBusy(false);
      showToast({ message: "Couldn't share the image. Try again.", tone: 'error' });
    }
  }

  return (
    <Sheet
      visible
      title="Share as an image"
      onClose={onClose}
      footer={<Button icon="share-outline" label="Share image" loading={busy} onPress={() => void share()} />}
    >
      <SharedPicture ref={picture} {...subject} />
    </Sheet>
  );
}
