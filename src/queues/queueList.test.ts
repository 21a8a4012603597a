import fc from 'fast-check';

import { createQueue, createQueueList } from '@/testing/queues';

import { mergeNewer, summarizeAgentStatus } from './queueList';

test('the highest version wins in any order of arrival', () => {
  const createList = (version: number) => createQueueList({ version }, [createQueue({ version })]);
  fc.assert(
    fc.property(fc.array(fc.nat(), { minLength: 1 }), (versions) => {
      const { items, agentStatus } = versions.map(createList).reduce(mergeNewer);

      const expectedVersion = Math.max(...versions);
      expect([items[0]?.version, agentStatus?.version]).toEqual([expectedVersion, expectedVersion]);
    }),
    { seed: 1 },
  );
});

test.each([
  [{}, 'Ready · 3 waiting'],
  [{ signedInQueueIds: ['support', 'sales'] }, 'Ready · 4 waiting'],
  [{ state: 'wrapUp' as const, signedInQueueIds: ['billing'] }, 'Wrap-up'],
  [{ signedInQueueIds: [] }, 'Signed out'],
  [{ assignedQueueIds: [], signedInQueueIds: [] }, undefined],
])('the summary of %j is %s', (status, expectedSummary) => {
  const queues = [
    createQueue({ waiting: 3 }),
    createQueue({ id: 'sales', waiting: 1 }),
    createQueue({ id: 'billing' }),
  ];

  expect(summarizeAgentStatus(createQueueList(status, queues))).toBe(expectedSummary);
});
