import { ThemeProvider } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider, Portal } from 'react-native-paper';
import { colors, navigationTheme, paperTheme } from '@/lib/theme';
import { BehindSheets } from './BehindSheets';
import { ConfirmProvider } from './Confirm';
import { MenuProvider } from './MenuProvider';
import { Toasts } from './Toasts';

/** The themes, and the layers above every screen: sheets and menus, then toasts. */
export function KitProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <PaperProvider theme={paperTheme}>
      <ThemeProvider value={navigationTheme}>
        <View style={styles.app}>
          <MenuProvider>
            <Portal.Host>
              <BehindSheets>
                <ConfirmProvider>{children}</ConfirmProvider>
              </BehindSheets>
            </Portal.Host>
          </MenuProvider>
          <Toasts />
        </View>
      </ThemeProvider>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
});
