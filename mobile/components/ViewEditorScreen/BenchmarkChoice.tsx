import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldFrame } from '@/components/Fields/FieldFrame';
import { Chip } from '@/components/Kit/Chip';
import { ChipRow } from '@/components/Kit/ChipRow';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useRecords } from '@/lib/hooks/useRecords';
import { styles } from './style';

interface BenchmarkChoiceProps {
  value: string | null;
  onChange: (symbol: string | null) => void;
}

export function BenchmarkChoice({ value, onChange }: BenchmarkChoiceProps): ReactElement {
  const { canEdit } = usePortfolio();
  const { rows, loaded, error } = useRecords('benchmarks');
  const symbols = [...new Set(rows.map(({ symbol }) => symbol))];
  const unlisted = value !== null && !symbols.includes(value) ? [value] : [];

  function hint(): string | undefined {
    if (!loaded) return error;
    if (unlisted.length > 0) return `This portfolio has no closes for ${value}.`;
    if (symbols.length > 0) return undefined;
    return canEdit
      ? 'Add the closes of an index to compare your returns with it.'
      : 'This portfolio has none yet. An owner or editor can add one.';
  }

  return (
    <FieldFrame plain label="Benchmark" hint={hint()}>
      <View role="radiogroup" accessibilityLabel="Benchmark" style={styles.chips}>
        <ChipRow wrap>
          {[null, ...unlisted, ...symbols].map((symbol) => (
            <Chip
              key={symbol ?? ''}
              label={symbol ?? 'None'}
              accessibilityLabel={symbol ?? 'No benchmark'}
              selected={symbol === value}
              onPress={() => onChange(symbol)}
            />
          ))}
          {canEdit && (
            <Chip
              icon="add"
              label="Add"
              accessibilityLabel="Add a benchmark"
              onPress={() => router.push('/data/benchmark')}
            />
          )}
        </ChipRow>
      </View>
    </FieldFrame>
  );
}
