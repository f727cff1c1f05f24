import type { ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { PrintButton } from '@/components/PrintButton';
import { useClassGrades } from '@/components/useClassGrades';
import { useQuery } from '@/components/useQuery';
import { useSavedGrades } from '@/components/useSavedGrades';
import { getReportComments, observeReportComments } from '@/database/queries/reportCommentQueries';
import { describeOutdatedComments, listCommentEntries } from '@/domain/comments/commentEntries';
import type { StudentRecords } from '@/domain/history/buildGradeBreakdown';
import { buildStudentReports } from '@/domain/print/buildStudentReports';
import type { PrintContext, PrintDocument } from '@/domain/print/printDocument';

export function PrintReportButton({ records }: { records: StudentRecords }): ReactElement {
  const [student] = records.students;
  const database = useDatabase();
  const getSavedGrades = useSavedGrades(student.classId);
  const comments = useQuery(observeReportComments, student.classId).data ?? [];
  const outdatedText = describeOutdatedComments(
    listCommentEntries(useClassGrades(records), comments),
  );

  async function buildReport(context: PrintContext): Promise<PrintDocument> {
    const grades = await getSavedGrades();
    const savedComments = await getReportComments(database, student.classId);
    return buildStudentReports({ grades, students: [student], comments: savedComments }, context);
  }

  return (
    <PrintButton
      title="Student report"
      advice={outdatedText || undefined}
      buildDocument={buildReport}
    />
  );
}
