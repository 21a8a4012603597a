import { split } from 'split-sms';

import type { Thread } from '../types';

const MAX_LENGTHS: Record<Thread['kind'], number> = { chat: 4000, sms: 1600 };
// A chat shows its counter only this close to the limit.
const COUNTER_THRESHOLD = 200;

export function countSegments(text: string): number {
  return split(text, { summary: true }).parts.length;
}

/** Counts code points, as the server does. Excess text is reported and never cut off. */
export function measureText(kind: Thread['kind'], text: string) {
  const length = [...text].length;
  const maxLength = MAX_LENGTHS[kind];
  const ratio = `${length.toLocaleString('en-US')}/${maxLength.toLocaleString('en-US')}`;
  if (length > maxLength) return { isTooLong: true, counter: `Too long · ${ratio}` };
  if (kind === 'sms' && length > 0) {
    const segmentCount = countSegments(text);
    const unit = segmentCount === 1 ? 'segment' : 'segments';
    return { isTooLong: false, counter: `${segmentCount} ${unit} · ${ratio}` };
  }
  return { isTooLong: false, counter: length > maxLength - COUNTER_THRESHOLD ? ratio : null };
}
