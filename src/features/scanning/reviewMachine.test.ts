import { createActor, fromPromise, SimulatedClock, waitFor } from 'xstate';

import { buildAssignment } from '@test/recordBuilders';

import { reviewMachine } from './reviewMachine';

function startReview({ score = 14, isSaved = true, elapsedMs = 1000 } = {}) {
  const clock = new SimulatedClock();
  const machine = reviewMachine.provide({
    actors: { saveApproval: fromPromise(async () => isSaved) },
  });
  const input = { assignment: buildAssignment(), score, criterionScores: {} };
  const actor = createActor(machine, { input, clock }).start();
  clock.increment(elapsedMs);
  return actor;
}

test.each(['APPROVE', 'DISCARD'] as const)('%s is ignored just after opening', (type) => {
  expect(startReview({ elapsedMs: 100 }).getSnapshot().can({ type })).toBe(false);
});

test('an invalid score cannot be approved', () => {
  expect(startReview({ score: 25 }).getSnapshot().can({ type: 'APPROVE' })).toBe(false);
});

test.each([
  [true, 'approved'],
  [false, { pending: 'saveFailed' }],
])('an approval that resolves to %s ends in %j', async (isSaved, expectedState) => {
  const actor = startReview({ isSaved });

  actor.send({ type: 'APPROVE' });

  const snapshot = await waitFor(actor, (state) => !state.matches('approving'));
  expect(snapshot.value).toEqual(expectedState);
});
