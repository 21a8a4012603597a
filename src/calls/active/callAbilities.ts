import type { Call } from '../state/callStore';
import { isConference } from '../state/selectors';

// These only disable controls. The server decides, and refuses an invalid action with 409.

function isAudible({ state }: Call): boolean {
  return state === 'active' || state === 'conferenced';
}

export function canSendDtmf(call: Call): boolean {
  return isAudible(call);
}

export function isEstablished(call: Call): boolean {
  return isAudible(call) || call.state === 'held';
}

export function canTransfer(call: Call): boolean {
  return isEstablished(call) && !isConference(call) && call.movingTo === null;
}

export function canAddParticipant(call: Call): boolean {
  return isAudible(call) && call.movingTo === null;
}
