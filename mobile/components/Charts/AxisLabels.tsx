import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Kit/Text';
import type { Plot } from './plot';

export const PERIOD_LABELS_HEIGHT = 20;
const LINE_HEIGHT = 14;
const CHARACTER_WIDTH = 7;

export interface ValueLabel {
  value: number;
  text: string;
}

export function widthOfLabels(texts: string[]): number {
  return Math.max(...texts.map((text) => text.length)) * CHARACTER_WIDTH + 6;
}

export const ValueLabels = memo(function ValueLabels({ plot, labels }: { plot: Plot; labels: ValueLabel[] }) {
  return (
    <View aria-hidden testID="value-axis" style={{ width: widthOfLabels(labels.map(({ text }) => text)) }}>
      {labels.map(({ value, text }, index) => (
        <Text
          key={index}
          variant="caption"
          allowFontScaling={false}
          style={[styles.label, { top: plot.y(value) - LINE_HEIGHT / 2 }]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
});

/** Names as many periods as fit, evenly spaced. */
export const PeriodLabels = memo(function PeriodLabels({ plot, labels }: { plot: Plot; labels: string[] }) {
  const width = widthOfLabels(labels);
  const every = Math.max(2, Math.ceil(width / plot.columnWidth));
  return (
    <View aria-hidden testID="period-axis" style={styles.periods}>
      {labels.map(
        (text, index) =>
          (labels.length - 1 - index) % every === 0 && (
            <Text
              key={index}
              variant="caption"
              allowFontScaling={false}
              style={[styles.label, styles.period, { width, left: plot.x(index) - width / 2 }]}
            >
              {text}
            </Text>
          ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', fontSize: 11, lineHeight: LINE_HEIGHT },
  periods: { height: PERIOD_LABELS_HEIGHT },
  period: { bottom: 0, textAlign: 'center' },
});
