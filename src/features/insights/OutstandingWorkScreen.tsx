import Check from 'lucide-react-native/icons/check';
import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { useDatabase } from '@/components/DatabaseContext';
import { HeaderUndoButton } from '@/components/HeaderUndoButton';
import { QueryBoundary, ScreenQueryBoundary } from '@/components/QueryBoundary';
import { usePrinting } from '@/components/usePrinting';
import { useQuery } from '@/components/useQuery';
import { getClassRecords, observeClasses } from '@/database/queries/classQueries';
import { observeOutstandingWork } from '@/database/queries/outstandingWorkQueries';
import type { SchoolClass } from '@/domain/entities/schoolClass';
import { formatCount } from '@/domain/format/numbers';
import { buildOutstandingWorkList } from '@/domain/print/buildOutstandingWorkList';
import type { PrintContext, PrintDocument } from '@/domain/print/printDocument';
import { listOutstandingWork, type OutstandingWorkItem } from '@/domain/statistics/outstandingWork';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { LargeHeader } from '@/ui/Header';
import { Screen, ScrollContent } from '@/ui/Screen';

import { ClassPicker } from './ClassPicker';
import { createClassOptions } from './createClassOptions';
import { OutstandingWorkList } from './OutstandingWorkList';

export function OutstandingWorkScreen({ route }: ScreenProps<'OutstandingWork'>): ReactElement {
  const { classId } = route.params;
  return (
    <ScreenQueryBoundary query={useQuery(observeClasses)}>
      {(classes) => (
        <OutstandingWorkView
          key={classId}
          classes={classes.filter(({ id, archived }) => !archived || id === classId)}
          initialClassId={classId ?? null}
        />
      )}
    </ScreenQueryBoundary>
  );
}

function summarizeWork(items: OutstandingWorkItem[]): string {
  if (items.length === 0) return 'Missing and incomplete work';
  const studentCount = new Set(items.map(({ student }) => student.id)).size;
  return `${formatCount(items.length, 'piece')} of work from ${formatCount(studentCount, 'student')}`;
}

interface OutstandingWorkViewProps {
  classes: SchoolClass[];
  /** `null` selects every class that is not archived. */
  initialClassId: string | null;
}

function OutstandingWorkView({ classes, initialClassId }: OutstandingWorkViewProps): ReactElement {
  const database = useDatabase();
  const { clock } = useServices();
  const { printDocument, sharePdf, isPrinting } = usePrinting();
  const [openedAt] = useState(() => clock.getCurrentTime().toISOString());
  const [chosenClassId, setChosenClassId] = useState(initialClassId);
  const chosenClass = classes.find(({ id }) => id === chosenClassId);
  const listedClasses = chosenClass ? [chosenClass] : classes.filter(({ archived }) => !archived);
  const classIds = listedClasses.map(({ id }) => id);
  const query = useQuery(observeOutstandingWork, classIds, useCurrentDate());
  const hasWork = query.status === 'ready' && query.data.length > 0;

  async function buildSavedList(context: PrintContext): Promise<PrintDocument> {
    const classRecords = await Promise.all(classIds.map((id) => getClassRecords(database, id)));
    const items = classRecords.flatMap((records) =>
      listOutstandingWork(records, context.currentDate),
    );
    return buildOutstandingWorkList(items, context);
  }

  const actions = (
    <>
      <HeaderUndoButton filter={{ classIds, submittedSince: openedAt }} />
      <IconButton
        icon={FileDown}
        label="Share as PDF"
        isDisabled={!hasWork || isPrinting}
        onPress={() => sharePdf(buildSavedList)}
      />
    </>
  );
  const subtitle = summarizeWork(query.data ?? []);

  return (
    <Screen
      layout="fill"
      header={<LargeHeader title="Chase list" subtitle={subtitle} actions={actions} />}
      footer={
        hasWork && (
          <Button
            label="Print the list"
            icon={Printer}
            isBusy={isPrinting}
            onPress={() => printDocument(buildSavedList)}
          />
        )
      }
    >
      <ClassPicker
        options={[{ value: null, label: 'All classes' }, ...createClassOptions(classes)]}
        value={chosenClass?.id ?? null}
        onChange={setChosenClassId}
      />
      <QueryBoundary query={query}>
        {(items) =>
          items.length > 0 ? (
            <OutstandingWorkList items={items} hasClassNames={chosenClass === undefined} />
          ) : (
            <ScrollContent>
              <EmptyState
                icon={Check}
                tone="success"
                title="Nothing owed"
                message="Work that you mark as missing or incomplete is listed here."
              />
            </ScrollContent>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
