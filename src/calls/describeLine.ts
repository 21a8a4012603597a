import type { Call } from './state/callStore';

/** The queue that a call came through, else its business line. */
export function describeLine({
  queueName,
  lineLabel,
}: Pick<Call, 'queueName' | 'lineLabel'>): string | null {
  return queueName ? `${queueName} queue` : lineLabel;
}
