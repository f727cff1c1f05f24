import type { Assignment } from '@/domain/entities/assignment';
import type { Mark } from '@/domain/entities/mark';
import type { Student } from '@/domain/entities/student';
import { createNameTokenizer } from '@/domain/privacy/createNameTokenizer';

import type { AiOutcome, AiRequestContext } from './AiClient';
import type { DraftFeedbackRequest } from './contract';
import { tokenizeGivenName, tokenizeLanguage } from './tokenizeFields';

interface FeedbackDraftInput {
  student: Student;
  assignment: Assignment;
  /** `null` before the paper has a mark. */
  mark: Pick<Mark, 'rawScore' | 'criterionScores'> | null;
  /** Empty if the paper was not scanned. */
  transcript: string;
  language: string;
  toneSample: string;
}

export async function requestFeedbackDraft(
  { aiClient, rosterNames, signal }: AiRequestContext,
  { student, assignment, mark, transcript, language, toneSample }: FeedbackDraftInput,
): Promise<AiOutcome<string>> {
  const tokenizer = createNameTokenizer([...rosterNames, student.displayName]);
  const { tokenizeText, restoreText } = tokenizer;
  const request: DraftFeedbackRequest = {
    studentToken: tokenizeGivenName(tokenizer, student.displayName),
    language: tokenizeLanguage(tokenizer, language),
    toneSample: tokenizeText(toneSample),
    assignmentTitle: tokenizeText(assignment.title),
    score: mark?.rawScore ?? null,
    maxPoints: assignment.maxPoints,
    criteria: (assignment.rubric?.criteria ?? []).flatMap(({ id, name, levels }) => {
      const points = mark?.criterionScores[id];
      const maxPoints = Math.max(...levels.map((level) => level.points));
      return points === undefined ? [] : [{ name: tokenizeText(name), points, maxPoints }];
    }),
    transcript: tokenizeText(transcript),
  };

  const outcome = await aiClient.draftFeedback(request, signal);
  return outcome.ok ? { ok: true, value: restoreText(outcome.value.feedback) } : outcome;
}
