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
import { Portal } from 'react-native-paper';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/**
 * Renders sheets above `children`, which it hides from screen readers while one is open. Android
 * has no modal flag for a view, and the iOS one hides only the view's siblings.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  const isSheetOpen = sheetCount > 0;
  return (
    <SetSheetCountContext value={setSheetCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isSheetOpen}
          importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
          style={styles.fill}
        >
          {children}
        </View>
      </Portal.Host>
    </SetSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const setSheetCount = use(SetSheetCountContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
