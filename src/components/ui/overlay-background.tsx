import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {
  throw new Error('useHiddenBackground requires an OverlayBackground ancestor');
});

/** Hides `children` from screen readers under an overlay; TalkBack ignores `aria-modal`. */
export function OverlayBackground({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.background}>
        {children}
      </View>
    </OverlayCountContext>
  );
}

export function useHiddenBackground(isActive: boolean): void {
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    if (!isActive) return;
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isActive, setOverlayCount]);
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
