import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Hides the ScreenLayer from screen readers while the calling sheet is mounted. */
export function useHideScreenLayer(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

/** The screens below the sheets. A sheet's `aria-modal` hides only its siblings, and only on iOS. */
export function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <View
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      collapsable={false}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
