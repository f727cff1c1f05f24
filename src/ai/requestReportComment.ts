import type { Student } from '@/domain/entities/student';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';
import { createNameTokenizer } from '@/domain/privacy/createNameTokenizer';

import type { AiOutcome, AiRequestContext } from './AiClient';
import type { WriteCommentsRequest } from './contract';
import { tokenizeGivenName, tokenizeLanguage } from './tokenizeFields';

export const WORD_COUNTS = { short: 40, medium: 80, long: 140 };

/** Keeps the request within a small model's context. The percentages still cover every mark. */
const MAX_ASSIGNMENT_COUNT = 60;

export interface CommentStyle {
  language: string;
  tone: WriteCommentsRequest['tone'];
  toneSample: string;
  length: keyof typeof WORD_COUNTS;
}

interface ReportCommentInput extends CommentStyle {
  student: Student;
  grades: ClassGrades;
}

export async function requestReportComment(
  { aiClient, rosterNames, signal }: AiRequestContext,
  { student, grades, language, tone, toneSample, length }: ReportCommentInput,
): Promise<AiOutcome<string>> {
  const { schoolClass, students, assignments } = grades.records;
  const classNames = students.map(({ displayName }) => displayName);
  const tokenizer = createNameTokenizer([...rosterNames, ...classNames]);
  const { tokenizeText, restoreText } = tokenizer;
  const recentResults = assignments
    .map(({ id, title }) => ({ title, ...grades.getAssignmentResult(student.id, id) }))
    .filter(({ isCounted, status }) => isCounted || status !== 'none')
    .slice(-MAX_ASSIGNMENT_COUNT);
  const request: WriteCommentsRequest = {
    studentToken: tokenizeGivenName(tokenizer, student.displayName),
    language: tokenizeLanguage(tokenizer, language),
    tone,
    toneSample: tokenizeText(toneSample),
    wordCount: WORD_COUNTS[length],
    className: tokenizeText(schoolClass.name),
    overallPct: grades.getStudentGrade(student.id).overallPct,
    categories: grades
      .getCategoryResults(student.id)
      .map(({ category, percent }) => ({ name: tokenizeText(category.name), pct: percent })),
    assignments: recentResults.map(({ title, adjustedPct, status }) => ({
      title: tokenizeText(title),
      pct: adjustedPct,
      status,
    })),
  };

  const outcome = await aiClient.writeComments(request, signal);
  return outcome.ok ? { ok: true, value: restoreText(outcome.value.comment) } : outcome;
}
