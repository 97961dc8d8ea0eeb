import { useActionSheet } from '@expo/react-native-action-sheet';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, fonts, MAX_CONTENT_WIDTH, radius, spacing } from '@/lib/theme';
import { Icon, type IconName } from './Icon';

export interface MenuAction {
  label: string;
  icon?: IconName;
  destructive?: boolean;
  onPress: () => void;
}

interface Menu {
  title?: string;
  actions: MenuAction[];
}

const cancel: MenuAction = { label: 'Cancel', icon: 'close', onPress: () => undefined };

export function useActionMenu(): (menu: Menu) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const { bottom } = useSafeAreaInsets();

  return useCallback(
    ({ title, actions }) => {
      const entries = [...actions, cancel];
      showActionSheetWithOptions(
        {
          title,
          options: entries.map(({ label }) => label),
          icons: entries.map(
            ({ icon, destructive }) =>
              icon && <Icon name={icon} color={destructive ? colors.loss : colors.text} />,
          ),
          cancelButtonIndex: actions.length,
          destructiveButtonIndex: entries.flatMap(({ destructive }, index) => (destructive ? [index] : [])),
          destructiveColor: colors.loss,
          tintColor: colors.text,
          containerStyle: { ...styles.sheet, paddingBottom: bottom + spacing.sm },
          titleTextStyle: styles.title,
          textStyle: styles.option,
        },
        (index) => entries[index ?? actions.length]?.onPress(),
      );
    },
    [bottom, showActionSheetWithOptions],
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.raised,
  },
  title: { color: colors.textSecondary, fontFamily: fonts.regular, fontSize: 14 },
  option: { color: colors.text, fontFamily: fonts.medium, fontSize: 15 },
});
