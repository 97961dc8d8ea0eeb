import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

const CoverContext = createContext<(change: number) => void>(() => undefined);

/** Keeps a phone's screen reader out of the screens while a sheet covers them. A browser has `aria-modal`. */
export function BehindSheets({ children }: { children: ReactNode }): ReactElement {
  const [sheets, setSheets] = useState(0);
  const cover = useCallback((change: number) => setSheets((count) => count + change), []);
  return (
    <CoverContext value={cover}>
      <View
        accessibilityElementsHidden={sheets > 0}
        importantForAccessibility={sheets > 0 ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        style={styles.screens}
      >
        {children}
      </View>
    </CoverContext>
  );
}

export function useCoverScreens(covering: boolean): void {
  const cover = useContext(CoverContext);
  useEffect(() => {
    if (!covering) return;
    cover(1);
    return () => cover(-1);
  }, [cover, covering]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
