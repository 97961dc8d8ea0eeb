import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Kit/Button';
import { Sheet } from '@/components/Kit/Sheet';
import { Workings, type WorkingsProps } from './Workings';

const TITLE = 'How this is worked out';

export function WorkingsButton(props: WorkingsProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.start}>
      <Button variant="text" label={TITLE} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={TITLE} onClose={() => setOpen(false)}>
        <Workings {...props} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ start: { alignItems: 'flex-start' } });
