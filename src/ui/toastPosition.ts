import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useEffect } from 'react';
import { create } from 'zustand';

type ToastPosition = { top: number } | { bottom: number };

export const useToastPosition = create<ToastPosition>(() => ({ bottom: 112 }));

/** Shows toasts `offset` points from `edge` from the time the calling screen gains the focus. */
export function useToastOffset(edge: 'top' | 'bottom', offset: number): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const applyPosition = (): void =>
      useToastPosition.setState(edge === 'top' ? { top: offset } : { bottom: offset }, true);
    if (!navigation || navigation.isFocused()) applyPosition();
    return navigation?.addListener('focus', applyPosition);
  }, [navigation, edge, offset]);
}
