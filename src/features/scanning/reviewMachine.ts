import { assign, fromPromise, setup } from 'xstate';

import type { Assignment } from '@/domain/entities/assignment';
import {
  getApprovableScores,
  getRubricTotal,
  type ReviewScores,
} from '@/domain/scanning/reviewScores';

/** A tap that was meant for one paper must not approve or discard the next, which replaces it. */
const OPENING_DELAY_MS = 250;

export type ApprovedScores = NonNullable<ReturnType<typeof getApprovableScores>>;

interface ReviewInput extends ReviewScores {
  assignment: Assignment;
}

type ReviewEvent =
  | { type: 'SET_SCORE'; score: number | null }
  | { type: 'SET_CRITERION'; criterionId: string; points: number }
  | { type: 'APPROVE' }
  | { type: 'DISCARD' };

function rejectMissingActor(): Promise<boolean> {
  return Promise.reject(new Error('reviewMachine requires saveApproval and deletePages actors.'));
}

/** The review of one reading. Both actors resolve to whether they succeeded. */
export const reviewMachine = setup({
  types: { input: {} as ReviewInput, context: {} as ReviewInput, events: {} as ReviewEvent },
  actors: {
    saveApproval: fromPromise<boolean, ApprovedScores | null>(rejectMissingActor),
    deletePages: fromPromise<boolean>(rejectMissingActor),
  },
  guards: {
    hasValidScores: ({ context }) => getApprovableScores(context.assignment, context) !== null,
  },
}).createMachine({
  id: 'review',
  context: ({ input }) => input,
  initial: 'pending',
  states: {
    pending: {
      initial: 'opening',
      states: {
        opening: {
          after: { [OPENING_DELAY_MS]: 'editing' },
          on: { APPROVE: {}, DISCARD: {} },
        },
        editing: {},
        saveFailed: {},
      },
      on: {
        SET_SCORE: { actions: assign({ score: ({ event }) => event.score }) },
        SET_CRITERION: {
          actions: assign(({ context, event }) => {
            const criterionScores = {
              ...context.criterionScores,
              [event.criterionId]: event.points,
            };
            const score = getRubricTotal(context.assignment, criterionScores) ?? context.score;
            return { criterionScores, score };
          }),
        },
        APPROVE: { guard: 'hasValidScores', target: 'approving' },
        DISCARD: 'discarding',
      },
    },
    approving: {
      invoke: {
        src: 'saveApproval',
        input: ({ context }) => getApprovableScores(context.assignment, context),
        onDone: [{ guard: ({ event }) => event.output, target: 'approved' }, 'pending.saveFailed'],
        onError: 'pending.saveFailed',
      },
    },
    discarding: {
      invoke: {
        src: 'deletePages',
        onDone: [{ guard: ({ event }) => event.output, target: 'discarded' }, 'pending.editing'],
        onError: 'pending.editing',
      },
    },
    approved: { type: 'final' },
    discarded: { type: 'final' },
  },
});
