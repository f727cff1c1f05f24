import { createNameTokenizer } from '@/domain/privacy/createNameTokenizer';

import type { AiOutcome, AiRequestContext } from './AiClient';
import type { BuildRubricReply } from './contract';

/** A rubric without ids. Its points are the model's own values, for the editor to validate. */
export type RubricDraft = BuildRubricReply;

export async function requestRubricDraft(
  { aiClient, rosterNames, signal }: AiRequestContext,
  { description, maxPoints }: { description: string; maxPoints?: number },
): Promise<AiOutcome<RubricDraft>> {
  const { tokenizeText, restoreText } = createNameTokenizer(rosterNames);
  const request = { description: tokenizeText(description), maxPoints };

  const outcome = await aiClient.buildRubric(request, signal);
  if (!outcome.ok) return outcome;
  const criteria = outcome.value.criteria.map(({ name, levels }) => ({
    name: restoreText(name),
    levels: levels.map(({ label, points }) => ({ label: restoreText(label), points })),
  }));
  return { ok: true, value: { title: restoreText(outcome.value.title), criteria } };
}
