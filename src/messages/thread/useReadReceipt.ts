import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { onForeground, onOnlineChange } from '@/api/connectivity';
import { onSocketConnect } from '@/api/socketEvents';
import { combineCleanups } from '@/auth/sessionService';

import { sendReceipt } from '../receipts';

/** Marks the thread read up to `sequence`, but only while the user can see it. */
export function useReadReceipt(threadId: string, sequence: number | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || !sequence) return;
    const markRead = () => {
      if (AppState.currentState !== 'background') void sendReceipt(threadId, sequence, true);
    };
    markRead();
    const triggers = [onForeground, onOnlineChange, onSocketConnect];
    return combineCleanups(...triggers.map((subscribe) => subscribe(markRead)));
  }, [threadId, sequence, isFocused]);
}
