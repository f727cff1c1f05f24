import pLimit from 'p-limit';
import { useRef, useState } from 'react';

import type { AiFailure } from '@/ai/AiClient';
import { requestReportComment, type CommentStyle } from '@/ai/requestReportComment';
import { useAiRequest } from '@/components/ai/useAiRequest';
import { createMarksFingerprint } from '@/domain/comments/createMarksFingerprint';
import type { Student } from '@/domain/entities/student';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';

const CONCURRENT_REQUEST_COUNT = 3;

/** Any other failure would repeat for every student, so it also fails the queued requests. */
const PER_STUDENT_FAILURES: AiFailure[] = ['refused', 'timeout', 'serverError', 'tooLarge'];

export type DraftState =
  | { status: 'queued' | 'drafting' }
  | { status: 'failed'; failure: AiFailure }
  /** `marksFingerprint` describes the marks that were sent. */
  | { status: 'ready'; text: string; marksFingerprint: string }
  | { status: 'reviewed' };

export interface CommentDraft {
  student: Student;
  state: DraftState;
}

interface CommentDrafts {
  /** In the order of their first request. They exist only in memory. */
  drafts: CommentDraft[];
  requestDrafts: (students: Student[], style: CommentStyle) => void;
  /** Fails the queued requests as cancelled. Those in flight finish. */
  stopDrafting: () => void;
  closeDraft: (student: Student) => void;
}

/** Drafts comments a few at a time. Unmounting cancels every request. */
export function useCommentDrafts(grades: ClassGrades): CommentDrafts {
  const sendAiRequest = useAiRequest(grades.records.schoolClass.id);
  const [enqueue] = useState(() => pLimit(CONCURRENT_REQUEST_COUNT));
  const [draftsByStudentId, setDraftsByStudentId] = useState(new Map<string, CommentDraft>());
  const queuedStudentsRef = useRef(new Set<Student>());

  function setDraftState(student: Student, state: DraftState): void {
    setDraftsByStudentId((drafts) => new Map(drafts).set(student.id, { student, state }));
  }

  function failQueuedRequests(failure: AiFailure): void {
    enqueue.clearQueue();
    queuedStudentsRef.current.forEach((student) =>
      setDraftState(student, { status: 'failed', failure }),
    );
    queuedStudentsRef.current.clear();
  }

  async function requestDraft(student: Student, style: CommentStyle): Promise<void> {
    queuedStudentsRef.current.delete(student);
    setDraftState(student, { status: 'drafting' });
    const outcome = await sendAiRequest((context) =>
      requestReportComment(context, { student, grades, ...style }),
    );
    if (outcome.ok) {
      const marksFingerprint = createMarksFingerprint(grades, student.id);
      setDraftState(student, { status: 'ready', text: outcome.value, marksFingerprint });
      return;
    }
    setDraftState(student, { status: 'failed', failure: outcome.failure });
    if (!PER_STUDENT_FAILURES.includes(outcome.failure)) failQueuedRequests(outcome.failure);
  }

  function requestDrafts(students: Student[], style: CommentStyle): void {
    for (const student of students) {
      if (queuedStudentsRef.current.has(student)) continue;
      queuedStudentsRef.current.add(student);
      setDraftState(student, { status: 'queued' });
      void enqueue(requestDraft, student, style);
    }
  }

  return {
    drafts: [...draftsByStudentId.values()],
    requestDrafts,
    stopDrafting: () => failQueuedRequests('cancelled'),
    closeDraft: (student) => setDraftState(student, { status: 'reviewed' }),
  };
}
