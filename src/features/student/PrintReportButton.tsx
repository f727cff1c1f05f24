import type { ReactElement } from 'react';

import { useDatabase } from '@/components/DatabaseContext';
import { PrintButton } from '@/components/PrintButton';
import { useSavedGrades } from '@/components/useSavedGrades';
import { getReportComments } from '@/database/queries/reportCommentQueries';
import type { Student } from '@/domain/entities/student';
import { buildStudentReports } from '@/domain/print/buildStudentReports';
import type { PrintContext, PrintDocument } from '@/domain/print/printDocument';

export function PrintReportButton({ student }: { student: Student }): ReactElement {
  const database = useDatabase();
  const getSavedGrades = useSavedGrades(student.classId);

  async function buildReport(context: PrintContext): Promise<PrintDocument> {
    const grades = await getSavedGrades();
    const comments = await getReportComments(database, student.classId);
    return buildStudentReports({ grades, students: [student], comments }, context);
  }

  return <PrintButton title="Student report" buildDocument={buildReport} />;
}
