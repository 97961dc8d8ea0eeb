import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Kit/Text';
import { Touchable } from '@/components/Kit/Touchable';
import { openData } from '@/lib/ledger/routes';
import { TOUCH_TARGET } from '@/lib/theme';
import { useAppSelector } from '@/store/hooks';
import { selectImport, type ImportStep } from '@/store/imports/slice';
import { Notice } from './Notice';

const STATES: Record<ImportStep['name'], string> = {
  previewing: 'Checking your file',
  previewed: 'Your file is not imported yet',
  saving: 'Importing. Figures will follow',
  imported: 'Your file is imported',
  failed: 'Your import did not finish',
};

/** Leads back to an import whose screen was left, or replaced by the lock. */
export function ImportNotice(): ReactElement | null {
  const step = useAppSelector((state) => selectImport(state)?.step.name);
  if (useRoute().name === 'data/files' || !step) return null;
  return (
    <Touchable
      accessibilityLabel={`${STATES[step]}. Open`}
      onPress={() => openData('files')}
      style={styles.target}
    >
      <Notice icon="document-text-outline" warning={step === 'failed'}>
        <Text variant="label" tone="primary" medium>
          {STATES[step]}
        </Text>
        <Text variant="label" tone="accent">
          Open
        </Text>
      </Notice>
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH_TARGET } });
