import { formatInstant } from '@family-office/core/format/dates';
import type { SyncRecord, SyncTrigger } from '@family-office/core/schemas/links';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Kit/Card';
import { Icon } from '@/components/Kit/Icon';
import { Text } from '@/components/Kit/Text';
import { useMaskedWords } from '@/lib/hooks/useMaskedWords';
import { describeChanges } from '@/lib/linking/health';
import { colors, spacing } from '@/lib/theme';

const SHOWN = 5;
const TRIGGERS: Record<SyncTrigger, string> = {
  link: 'First import',
  relink: 'Re-linked',
  manual: 'On request',
  scheduled: 'Daily sync',
};

export function SyncHistory({ syncs }: { syncs: SyncRecord[] }): ReactElement | null {
  const words = useMaskedWords();
  if (syncs.length === 0) return null;
  return (
    <Card title="Last syncs">
      {syncs.slice(0, SHOWN).map(({ id, at, trigger, changes, problem }) => (
        <View key={id} style={styles.entry}>
          <Icon
            name={problem ? 'alert-circle' : 'checkmark-circle'}
            size={20}
            color={problem ? colors.loss : colors.gain}
          />
          <View style={styles.words}>
            <Text>
              {TRIGGERS[trigger]} · {formatInstant(at)}
            </Text>
            {problem && <Text variant="caption">{words.problem(problem)}</Text>}
            {(!problem || Object.values(changes).some(Boolean)) && (
              <Text variant="caption">{describeChanges(changes)}</Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm },
  words: { flex: 1 },
});
