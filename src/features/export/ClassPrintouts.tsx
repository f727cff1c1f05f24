import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileUser from 'lucide-react-native/icons/file-user';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import { useMemo, type ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { useDatabase } from '@/components/DatabaseContext';
import { useClassGrades } from '@/components/useClassGrades';
import { useQuery } from '@/components/useQuery';
import { useSavedGrades } from '@/components/useSavedGrades';
import { getClassRecords } from '@/database/queries/classQueries';
import { getReportComments, observeReportComments } from '@/database/queries/reportCommentQueries';
import { describeOutdatedComments, listCommentEntries } from '@/domain/comments/commentEntries';
import type { ClassRecords } from '@/domain/entities/classRecords';
import { formatCount } from '@/domain/format/numbers';
import { buildClassGrid } from '@/domain/print/buildClassGrid';
import { buildOutstandingWorkList } from '@/domain/print/buildOutstandingWorkList';
import { buildStudentReports } from '@/domain/print/buildStudentReports';
import type { PrintContext, PrintDocument } from '@/domain/print/printDocument';
import { listOutstandingWork } from '@/domain/statistics/outstandingWork';
import { RowGroup } from '@/ui/Card';

import { PrintoutRow } from './ExportRow';

interface ClassPrintoutsProps {
  records: ClassRecords;
  hasMarks: boolean;
}

export function ClassPrintouts({ records, hasMarks }: ClassPrintoutsProps): ReactElement {
  const classId = records.schoolClass.id;
  const database = useDatabase();
  const currentDate = useCurrentDate();
  const getSavedGrades = useSavedGrades(classId);
  const outstandingCount = useMemo(
    () => listOutstandingWork(records, currentDate).length,
    [records, currentDate],
  );

  const grades = useClassGrades(records);
  const comments = useQuery(observeReportComments, classId).data ?? [];
  const outdatedText = describeOutdatedComments(listCommentEntries(grades, comments));

  async function buildReports(context: PrintContext): Promise<PrintDocument> {
    const savedGrades = await getSavedGrades();
    const savedComments = await getReportComments(database, classId);
    const students = savedGrades.records.students.filter(({ archived }) => !archived);
    return buildStudentReports({ grades: savedGrades, students, comments: savedComments }, context);
  }

  async function buildOutstandingWork(context: PrintContext): Promise<PrintDocument> {
    const savedRecords = await getClassRecords(database, classId);
    return buildOutstandingWorkList(listOutstandingWork(savedRecords, currentDate), context);
  }

  return (
    <RowGroup>
      <PrintoutRow
        title="Class grid"
        subtitle="Every score, with names on each page"
        icon={Grid3x3}
        isDisabled={!hasMarks}
        buildDocument={async (context) => buildClassGrid(await getSavedGrades(), context)}
      />
      <PrintoutRow
        title="Student reports"
        subtitle="A page each, with marks and comment"
        advice={`Print single-sided, so that no report has another on its back. ${outdatedText}`.trim()}
        icon={FileUser}
        isDisabled={!hasMarks}
        buildDocument={buildReports}
      />
      <PrintoutRow
        title="Chase list"
        subtitle={
          outstandingCount === 0
            ? 'Nobody owes any work'
            : `${formatCount(outstandingCount, 'piece')} of work owed`
        }
        icon={ClipboardList}
        isDisabled={outstandingCount === 0}
        buildDocument={buildOutstandingWork}
      />
    </RowGroup>
  );
}
