import type { Assignment } from '@/domain/entities/assignment';
import { createNameTokenizer } from '@/domain/privacy/createNameTokenizer';

import type { AiOutcome, AiRequestContext } from './AiClient';
import type { ReadPageRequest } from './contract';

interface PageReadingInput {
  assignment: Assignment;
  /** The paper's pages as base64 JPEG, already cropped and redacted. They are sent unchanged. */
  base64Images: string[];
}

/** The points are the model's own values, so they may be out of range or not half points. */
export interface PageReading {
  transcript: string;
  suggestedScore: number;
  reasoning: string;
  /** Points by the criterion ids of `assignment.rubric`. */
  criterionScores: Record<string, number>;
}

function getContractId(criterionIndex: number): string {
  return `c${criterionIndex + 1}`;
}

export async function requestPageReading(
  { aiClient, rosterNames, signal }: AiRequestContext,
  { assignment, base64Images }: PageReadingInput,
): Promise<AiOutcome<PageReading>> {
  const [image, ...additionalImages] = base64Images.map((data) => ({
    mime_type: 'image/jpeg' as const,
    data,
  }));
  if (!image) throw new Error('base64Images must contain at least one image.');

  const { tokenizeText, restoreText } = createNameTokenizer(rosterNames);
  const criteria = assignment.rubric?.criteria ?? [];
  const request: ReadPageRequest = {
    prompt: tokenizeText(`${assignment.title}\n${assignment.answerKey}`.trim()),
    image,
    additionalImages,
    maxPoints: assignment.maxPoints,
    criteria: criteria.map(({ name, levels }, index) => ({
      id: getContractId(index),
      name: tokenizeText(name),
      levels: levels.map(({ label, points }) => ({ label: tokenizeText(label), points })),
    })),
  };

  const outcome = await aiClient.readPage(request, signal);
  if (!outcome.ok) return outcome;
  const reply = outcome.value;
  const criterionEntries = criteria.flatMap(({ id }, index) => {
    const points = reply.criteria[getContractId(index)];
    return points === undefined ? [] : [[id, points] as const];
  });
  return {
    ok: true,
    value: {
      transcript: restoreText(reply.transcript),
      suggestedScore: reply.suggestedScore,
      reasoning: restoreText(reply.reasoning),
      criterionScores: Object.fromEntries(criterionEntries),
    },
  };
}
