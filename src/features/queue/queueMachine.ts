import { assign, enqueueActions, setup, type ActorRefFrom } from 'xstate';

import type { CriterionScores } from '@/domain/entities/fields';
import type { MarkAction, MarkChange } from '@/domain/marks/markAction';
import { createCellAction } from '@/domain/marks/markCell';
import {
  applyEntryKey,
  EMPTY_ENTRY,
  getEntryScore,
  type EntryKey,
  type ScoreEntry,
} from '@/domain/marks/scoreEntry';
import {
  findPaperIndex,
  findResumePaper,
  findUnmarkedPaper,
  type QueuePaper,
} from '@/domain/queue/queuePapers';

/** The unsaved input for the current card. Every change of card discards it. */
export interface Draft {
  entry: ScoreEntry;
  criterionScores: CriterionScores;
  isHalfPointAdded: boolean;
  /** The accepted offer to count missing work as late. */
  daysLate: number | undefined;
}

const EMPTY_DRAFT: Draft = {
  entry: EMPTY_ENTRY,
  criterionScores: {},
  isHalfPointAdded: false,
  daysLate: undefined,
};

interface QueueContext {
  papers: QueuePaper[];
  /** The current card; `undefined` past the last one. */
  studentId: string | undefined;
  draft: Draft;
  /** Reopens the student picker after each save. */
  isAnyOrder: boolean;
  /** True once the summary has led back to the unmarked papers; Skip then visits only those. */
  isUnmarkedOnly: boolean;
}

type QueueEvent =
  | { type: 'updatePapers'; papers: QueuePaper[] }
  | { type: 'pressEntryKey'; key: EntryKey }
  | { type: 'pressEnter' }
  | { type: 'toggleHalfPoint' }
  | { type: 'pressScoreKey'; wholeScore: number }
  | { type: 'selectLevel'; criterionId: string; points: number }
  | { type: 'setDaysLate'; daysLate: number | undefined }
  | { type: 'clearDraft' }
  /** Ignored unless `studentId` is the current card, so a repeated tap cannot reach the next one. */
  | { type: 'saveChange'; studentId: string | undefined; change: MarkChange }
  /** The paper of `studentId` has been saved, here or on another screen. */
  | { type: 'completePaper'; studentId: string }
  | { type: 'skipPaper' }
  | { type: 'goBack' }
  | { type: 'goToStudent'; studentId: string }
  | { type: 'goToUnmarked' }
  | { type: 'openStatusSheet' }
  | { type: 'openStudentPicker' }
  | { type: 'closeSheet' }
  | { type: 'openSummary' };

function getCurrentPaper({ papers, studentId }: QueueContext): QueuePaper | undefined {
  return papers[findPaperIndex(papers, studentId)];
}

function findNextPaper(context: QueueContext, isUnmarkedOnly: boolean): QueuePaper | undefined {
  const laterPapers = context.papers.slice(findPaperIndex(context.papers, context.studentId) + 1);
  return isUnmarkedOnly ? findUnmarkedPaper(laterPapers) : laterPapers[0];
}

/** A first mark leads to the next unmarked paper, and a correction to the adjacent one. */
function findPaperAfterSave(context: QueueContext): QueuePaper | undefined {
  const currentPaper = getCurrentPaper(context);
  if (context.isAnyOrder) {
    return findUnmarkedPaper(context.papers.filter((paper) => paper !== currentPaper));
  }
  return findNextPaper(context, context.isUnmarkedOnly || currentPaper?.isUnmarked === true);
}

function selectPaper(paper: QueuePaper | undefined): Partial<QueueContext> {
  return { studentId: paper?.student.id, draft: EMPTY_DRAFT };
}

function createScoreEvent({ studentId }: QueueContext, score: number): QueueEvent {
  return { type: 'saveChange', studentId, change: { type: 'setScore', score } };
}

/** The marking queue. The caller provides the `submitAction` and `playFeedback` effects. */
export const queueMachine = setup({
  types: {
    context: {} as QueueContext,
    events: {} as QueueEvent,
    input: {} as { papers: QueuePaper[] },
  },
  actions: {
    submitAction: (_, _action: MarkAction) => {},
    playFeedback: (_, _kind: 'key' | 'success' | 'error') => {},
    updateDraft: assign(({ context }, fields: Partial<Draft>) => ({
      draft: { ...context.draft, ...fields },
    })),
  },
}).createMachine({
  id: 'queue',
  context: ({ input: { papers } }) => ({
    papers,
    studentId: findResumePaper(papers)?.student.id,
    draft: EMPTY_DRAFT,
    isAnyOrder: false,
    isUnmarkedOnly: false,
  }),
  initial: 'marking',
  on: {
    updatePapers: {
      actions: assign(({ context: { studentId }, event: { papers } }) => {
        const isRemoved = studentId !== undefined && findPaperIndex(papers, studentId) === -1;
        return isRemoved ? { papers, ...selectPaper(findResumePaper(papers)) } : { papers };
      }),
    },
    goToStudent: {
      guard: ({ context, event }) => findPaperIndex(context.papers, event.studentId) !== -1,
      target: '.marking.card',
      actions: assign(({ event }) => ({ studentId: event.studentId, draft: EMPTY_DRAFT })),
    },
  },
  states: {
    marking: {
      initial: 'card',
      always: { guard: ({ context }) => context.studentId === undefined, target: 'summary' },
      on: {
        saveChange: {
          guard: ({ context, event }) => event.studentId === context.studentId,
          target: '.card',
          actions: enqueueActions(({ context, event: { change }, enqueue }) => {
            const paper = getCurrentPaper(context);
            if (paper === undefined) return;
            const fullChange =
              change.type === 'setScore' ? { daysLate: context.draft.daysLate, ...change } : change;
            enqueue({ type: 'submitAction', params: createCellAction(paper, fullChange) });
            enqueue({ type: 'playFeedback', params: 'success' });
            if (change.type === 'setStatus' && change.status === 'none') {
              enqueue({ type: 'updateDraft', params: { daysLate: undefined } });
            } else {
              enqueue.raise({ type: 'completePaper', studentId: paper.student.id });
            }
          }),
        },
        completePaper: {
          guard: ({ context, event }) => event.studentId === context.studentId,
          actions: enqueueActions(({ context, enqueue }) => {
            const nextPaper = findPaperAfterSave(context);
            enqueue.assign(selectPaper(nextPaper));
            if (context.isAnyOrder && nextPaper) enqueue.raise({ type: 'openStudentPicker' });
          }),
        },
      },
      states: {
        card: {
          on: {
            pressEntryKey: {
              actions: enqueueActions(({ context, event, enqueue }) => {
                const maxPoints = getCurrentPaper(context)?.assignment.maxPoints ?? 0;
                const entry = applyEntryKey(context.draft.entry, event.key, maxPoints);
                enqueue({ type: 'updateDraft', params: { entry } });
                enqueue({ type: 'playFeedback', params: entry.isRejected ? 'error' : 'key' });
              }),
            },
            pressEnter: {
              actions: enqueueActions(({ context, enqueue }) => {
                const score = getEntryScore(context.draft.entry);
                enqueue({ type: 'updateDraft', params: { entry: EMPTY_ENTRY } });
                if (score === null) return;
                enqueue.raise(createScoreEvent(context, score));
              }),
            },
            toggleHalfPoint: {
              actions: enqueueActions(({ context, enqueue }) => {
                const isHalfPointAdded = !context.draft.isHalfPointAdded;
                enqueue({ type: 'updateDraft', params: { isHalfPointAdded } });
                enqueue({ type: 'playFeedback', params: 'key' });
              }),
            },
            pressScoreKey: {
              actions: enqueueActions(({ context, event, enqueue }) => {
                const score = event.wholeScore + (context.draft.isHalfPointAdded ? 0.5 : 0);
                if (score > (getCurrentPaper(context)?.assignment.maxPoints ?? 0)) return;
                enqueue.raise(createScoreEvent(context, score));
              }),
            },
            selectLevel: {
              actions: enqueueActions(({ context, event: { criterionId, points }, enqueue }) => {
                const criterionScores = { ...context.draft.criterionScores, [criterionId]: points };
                enqueue({ type: 'updateDraft', params: { criterionScores } });
                enqueue({ type: 'playFeedback', params: 'key' });
              }),
            },
            setDaysLate: {
              actions: {
                type: 'updateDraft',
                params: ({ event }) => ({ daysLate: event.daysLate }),
              },
            },
            clearDraft: { actions: assign({ draft: EMPTY_DRAFT }) },
            skipPaper: {
              actions: assign(({ context }) =>
                selectPaper(findNextPaper(context, context.isUnmarkedOnly)),
              ),
            },
            goBack: {
              guard: ({ context }) => findPaperIndex(context.papers, context.studentId) > 0,
              actions: assign(({ context: { papers, studentId } }) => ({
                ...selectPaper(papers[findPaperIndex(papers, studentId) - 1]),
                isUnmarkedOnly: false,
              })),
            },
            openStatusSheet: {
              target: 'statusSheet',
              actions: { type: 'playFeedback', params: 'key' },
            },
            openStudentPicker: { target: 'studentPicker', actions: assign({ isAnyOrder: true }) },
            openSummary: { actions: assign(() => selectPaper(undefined)) },
          },
        },
        statusSheet: { on: { closeSheet: 'card' } },
        studentPicker: {
          on: { closeSheet: { target: 'card', actions: assign({ isAnyOrder: false }) } },
        },
      },
    },
    summary: {
      on: {
        goBack: {
          target: 'marking',
          actions: assign(({ context }) => ({
            ...selectPaper(context.papers.at(-1)),
            isUnmarkedOnly: false,
          })),
        },
        goToUnmarked: {
          target: 'marking',
          actions: assign(({ context }) => ({
            ...selectPaper(findUnmarkedPaper(context.papers)),
            isUnmarkedOnly: true,
          })),
        },
      },
    },
  },
});

export type QueueActor = ActorRefFrom<typeof queueMachine>;
