import { formatDay } from '@family-office/core/format/dates';
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { styles } from '@/components/Fields/style';
import { Button } from '@/components/Kit/Button';
import { Icon } from '@/components/Kit/Icon';
import { Sheet } from '@/components/Kit/Sheet';
import { Text } from '@/components/Kit/Text';
import { Touchable } from '@/components/Kit/Touchable';
import { colors } from '@/lib/theme';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`; empty while there is none. */
  value: string;
  latest?: string;
  onChange: (value: string) => void;
}

// The pickers speak in instants on the device's clock. Noon keeps a day clear of clock changes.
const MODES = {
  date: {
    pattern: 'YYYY-MM-DD',
    instantOf: (day: string) => dayjs(`${day}T12:00`).toDate(),
    icon: 'calendar-outline',
  },
  time: {
    pattern: 'HH:mm',
    instantOf: (time: string) => dayjs(`2020-01-15T${time}`).toDate(),
    icon: 'time-outline',
  },
} as const;

export function DateTimeInput({ mode, label, value, latest, onChange }: DateTimeInputProps): ReactElement {
  const [sheetOpen, setSheetOpen] = useState(false);
  const { pattern, instantOf, icon } = MODES[mode];
  const shown = value && mode === 'date' ? formatDay(value) : value || 'Choose';
  const picker = {
    mode,
    value: value ? instantOf(value) : new Date(),
    maximumDate: latest ? dayjs(latest).endOf('day').toDate() : undefined,
    onChange: (event: DateTimePickerEvent, picked?: Date): void => {
      if (event.type === 'set' && picked) onChange(dayjs(picked).format(pattern));
    },
  };
  const open = (): void =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setSheetOpen(true);
  const close = (): void => setSheetOpen(false);

  return (
    <>
      <Touchable accessibilityLabel={`${label}: ${shown}`} onPress={open} style={styles.opener}>
        <Text style={styles.value}>{shown}</Text>
        <Icon name={icon} size={18} color={colors.textSecondary} />
      </Touchable>
      <Sheet
        visible={sheetOpen}
        title={label}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <DateTimePicker
          {...picker}
          testID="date-time-picker"
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="dark"
          accentColor={colors.accentText}
        />
      </Sheet>
    </>
  );
}
