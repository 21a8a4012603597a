import type { Call } from '../state/callStore';
import { isConference } from '../state/selectors';

// These only disable controls. The server decides, and refuses an invalid action with 409.

export function canSendDtmf({ state }: Call): boolean {
  return state === 'active' || state === 'conferenced';
}

export function isEstablished(call: Call): boolean {
  return canSendDtmf(call) || call.state === 'held';
}

export function canTransfer(call: Call): boolean {
  return isEstablished(call) && !isConference(call) && call.movingTo === null;
}

export function canAddParticipant(call: Call): boolean {
  return isEstablished(call) && call.movingTo === null;
}
