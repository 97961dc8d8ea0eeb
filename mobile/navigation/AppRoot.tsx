import { useFonts } from 'expo-font';
import { Slot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { prepareOfflineLaunch } from '@/lib/device/offlineLaunch';
import { fontAssets } from '@/lib/fonts';
import { colors } from '@/lib/theme';
import { createStore } from '@/store';
import { restoreSession } from '@/store/session/lifecycle';

/** Draws nothing until the device's session, Stealth setting and cache are in the store. */
export function AppRoot(): ReactElement {
  const [store] = useState(createStore);
  const [restored, setRestored] = useState(false);
  const [fontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(prepareOfflineLaunch, []);
  useEffect(() => {
    void store.dispatch(restoreSession()).then(() => setRestored(true));
  }, [store]);

  return (
    <Provider store={store}>
      <GestureHandlerRootView style={styles.app}>
        <StatusBar style="light" />
        {restored && (fontsLoaded || fontError) ? <Slot /> : null}
      </GestureHandlerRootView>
    </Provider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.page } });
