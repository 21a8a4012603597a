import { createCall } from '@/testing/calls/factories';

import { canAddParticipant } from './callAbilities';

test.each([
  ['active', true],
  ['conferenced', true],
  ['held', false],
  ['dialing', false],
] as const)('canAddParticipant in the state %s is %s, as on the server', (state, expected) => {
  expect(canAddParticipant(createCall({ state }))).toBe(expected);
});
