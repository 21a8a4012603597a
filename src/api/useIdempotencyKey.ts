import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Constant while an editor is open, so that saving again after a lost response adds no copy. */
export function useIdempotencyKey(): string {
  return useState(() => randomUUID())[0];
}
