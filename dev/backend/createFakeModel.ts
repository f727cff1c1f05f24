import { setTimeout as waitForDelay } from 'node:timers/promises';

import type * as Contract from '@/ai/contract';

import type { AiModel, ModelMethod } from '../../server/AiModel';

const SAMPLE_LABEL = '[Sample]';
const SAMPLE_SCORE_RATIO = 0.7;
const DEFAULT_RUBRIC_POINTS = 12;
const SAMPLE_CRITERION_NAMES = ['Understanding', 'Use of evidence', 'Clarity'];

function roundToHalfPoint(points: number): number {
  return Math.round(points * 2) / 2;
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Awards the best level and the second best in turn. */
function createPageReading({
  maxPoints,
  criteria = [],
}: Contract.ReadPageRequest): Contract.ReadPageReply {
  const criterionScores = criteria.map(({ id, levels }, index) => {
    const [bestPoints = 0, secondPoints = bestPoints] = levels
      .map((level) => level.points)
      .sort((left, right) => right - left);
    return { id, bestPoints, points: index % 2 === 0 ? bestPoints : secondPoints };
  });
  const rubricTotal = sumValues(criterionScores.map((score) => score.bestPoints));
  const awardedTotal = sumValues(criterionScores.map((score) => score.points));
  const scoreRatio = rubricTotal > 0 ? awardedTotal / rubricTotal : SAMPLE_SCORE_RATIO;
  return {
    transcript: `${SAMPLE_LABEL} Photosynthesis uses light to turn carbon dioxide and water into glucose and oxygen. It happens in the chloroplasts.`,
    suggestedScore: roundToHalfPoint(maxPoints * scoreRatio),
    reasoning: `${SAMPLE_LABEL} No model read this page. The answer names the inputs and products, but misses the limiting factors.`,
    criteria: Object.fromEntries(criterionScores.map(({ id, points }) => [id, points])),
  };
}

function createFeedback(request: Contract.DraftFeedbackRequest): Contract.DraftFeedbackReply {
  const { studentToken, assignmentTitle, score, maxPoints } = request;
  const scoreSentence = score === null ? '' : ` You scored ${score} out of ${maxPoints}.`;
  return {
    feedback: `${SAMPLE_LABEL} ${studentToken}, you explained the main idea clearly in ${assignmentTitle}.${scoreSentence} Next time, support each point with an example.`,
  };
}

/** Divides `maxPoints` among the criteria in half points, so that the total is exact. */
function createRubric({
  maxPoints = DEFAULT_RUBRIC_POINTS,
}: Contract.BuildRubricRequest): Contract.BuildRubricReply {
  const halfPointCount = Math.ceil(maxPoints * 2);
  const names = SAMPLE_CRITERION_NAMES.slice(0, halfPointCount);
  const criteria = names.map((name, index) => {
    const bestPoints = Math.ceil((halfPointCount - index) / names.length) / 2;
    const levels = [
      { label: 'Secure', points: bestPoints },
      { label: 'Developing', points: Math.floor(bestPoints) / 2 },
      { label: 'Not yet', points: 0 },
    ];
    return { name, levels };
  });
  return { title: `${SAMPLE_LABEL} Written answer`, criteria };
}

function createComment(request: Contract.WriteCommentsRequest): Contract.WriteCommentsReply {
  const { studentToken, className, overallPct } = request;
  const summary = overallPct === null ? 'has no marks yet' : `has reached ${overallPct}%`;
  return {
    comment: `${SAMPLE_LABEL} ${studentToken} ${summary} in ${className} this term. Checking each answer against the question is a good next step.`,
  };
}

/** Creates a model that returns labelled sample results after `delayMs`. */
export function createFakeModel(delayMs: number): AiModel {
  function addDelay<Request>(createReply: (request: Request) => unknown): ModelMethod<Request> {
    return async (request, signal) => {
      await waitForDelay(delayMs, undefined, { signal });
      return createReply(request);
    };
  }

  return {
    readPage: addDelay(createPageReading),
    draftFeedback: addDelay(createFeedback),
    buildRubric: addDelay(createRubric),
    writeComments: addDelay(createComment),
  };
}
