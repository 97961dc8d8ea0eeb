import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, TOUCH_TARGET } from '@/lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function PlainSegments<Value>({ label, options, value, onChange }: SegmentsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" accessibilityLabel={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <Text variant="label" medium style={[styles.label, selected && styles.selectedLabel]}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// memo() forgets the type parameter.
export const Segments = memo(PlainSegments) as typeof PlainSegments;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.pressed },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - spacing.xs,
  },
  selected: { backgroundColor: colors.onAccent },
  label: { fontSize: 13, textAlign: 'center' },
  selectedLabel: { color: colors.page },
});
