import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { ThemeProvider } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PaperProvider, Portal } from 'react-native-paper';
import { colors, navigationTheme, paperTheme } from '@/lib/theme';
import { ConfirmProvider } from './Confirm';
import { Toasts } from './Toasts';

/** The themes, and the layers above every screen, from the lowest: sheets, menus, toasts. */
export function KitProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <PaperProvider theme={paperTheme}>
      <ThemeProvider value={navigationTheme}>
        <View style={styles.app}>
          {/* iOS's own action sheet would stay above the lock screen. */}
          <ActionSheetProvider useCustomActionSheet useNativeDriver={Platform.OS !== 'web'}>
            <Portal.Host>
              <ConfirmProvider>{children}</ConfirmProvider>
            </Portal.Host>
          </ActionSheetProvider>
          <Toasts />
        </View>
      </ThemeProvider>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
});
