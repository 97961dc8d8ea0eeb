import { ActionSheetProvider, type ActionSheetProviderRef } from '@expo/react-native-action-sheet';
import { useCallback, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, fonts, MAX_CONTENT_WIDTH, radius, spacing } from '@/lib/theme';
import { Icon } from './Icon';
import { CANCEL, MenuContext, type Menu } from './useActionMenu';

export function MenuProvider({ children }: { children: ReactElement }): ReactElement {
  const sheet = useRef<ActionSheetProviderRef>(null);
  const { bottom } = useSafeAreaInsets();

  const show = useCallback(
    ({ title, actions }: Menu) => {
      const entries = [...actions, CANCEL];
      sheet.current?.showActionSheetWithOptions(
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
    [bottom],
  );

  return (
    <MenuContext value={show}>
      {/* iOS's own action sheet would stay above the lock screen. */}
      <ActionSheetProvider ref={sheet} useCustomActionSheet>
        {children}
      </ActionSheetProvider>
    </MenuContext>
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
