import { zodResolver } from '@hookform/resolvers/zod';
import Archive from 'lucide-react-native/icons/archive';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useQuery } from '@/components/useQuery';
import { useFormTask } from '@/components/useTask';
import { copyClassToTerm } from '@/database/commands/classCommands';
import { observeClasses, observeClassStructure } from '@/database/queries/classQueries';
import type { ClassStructure } from '@/domain/entities/classRecords';
import { schoolClassSchema, type SchoolClass } from '@/domain/entities/schoolClass';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import { GRADING_SYSTEM_NAMES } from '@/domain/grading/gradingSystems';
import { suggestNextTerm } from '@/domain/terms/suggestNextTerm';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { IconAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { RowGroup, Section } from '@/ui/Card';
import { CompactHeader } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { FormTextField } from '@/ui/TextField';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

const formSchema = schoolClassSchema
  .pick({ name: true })
  .extend({ term: schoolClassSchema.shape.term.min(1, 'Enter a name for the term.') });

export function NextTermScreen({ route }: ScreenProps<'NextTerm'>): ReactElement {
  const classesQuery = useQuery(observeClasses);
  return (
    <ScreenQueryBoundary query={useQuery(observeClassStructure, route.params.classId)}>
      {(structure) => (
        <ScreenQueryBoundary query={classesQuery}>
          {(classes) => <NextTermForm structure={structure} classes={classes} />}
        </ScreenQueryBoundary>
      )}
    </ScreenQueryBoundary>
  );
}

interface NextTermFormProps {
  structure: ClassStructure;
  classes: SchoolClass[];
}

function NextTermForm({ structure, classes }: NextTermFormProps): ReactElement {
  const { id, name, term } = structure.schoolClass;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const currentDate = useCurrentDate();
  const { runTask, isRunning } = useFormTask();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name, term: suggestNextTerm(term, classes, currentDate) },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  async function startTerm(details: z.output<typeof formSchema>): Promise<void> {
    const classId = await copyClassToTerm(database, id, details);
    disableDiscardGuard();
    navigation.popTo('ClassDetail', { classId });
  }

  function submitForm(): void {
    runTask(handleSubmit(startTerm), 'The new term was not started.');
  }

  return (
    <Screen
      header={<CompactHeader title="Start next term" subtitle={joinDetails(name, term)} />}
      footer={<Button label="Start term" isBusy={isRunning} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="term"
        label="New term"
        selectTextOnFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('name')}
      />
      <FormTextField
        control={control}
        name="name"
        label="Class name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <CopySummary structure={structure} />
    </Screen>
  );
}

function CopySummary({ structure }: { structure: ClassStructure }): ReactElement {
  const { schoolClass, students, categories, assignments } = structure;
  const archivedCount = students.filter((student) => student.archived).length;
  return (
    <>
      <Section title="Carried over">
        <RowGroup>
          <ListRow
            leading={<IconAvatar icon={Users} />}
            title={formatCount(students.length - archivedCount, 'student')}
            subtitle={joinDetails(
              'Their history stays linked',
              archivedCount > 0 && `${archivedCount} archived left out`,
            )}
          />
          <ListRow
            leading={<IconAvatar icon={ChartPie} />}
            title={formatCount(categories.length, 'category', 'categories')}
            subtitle={joinDetails(...categories.map((category) => category.name))}
          />
          <ListRow
            leading={<IconAvatar icon={SlidersHorizontal} />}
            title="Grading rules"
            subtitle={`${GRADING_SYSTEM_NAMES[schoolClass.gradingSystem]}, late work and retakes`}
          />
        </RowGroup>
      </Section>
      <Section title="Kept in the archive">
        <RowGroup>
          <ListRow
            leading={<IconAvatar icon={Archive} tone="warning" />}
            title={`${formatCount(assignments.length, 'assignment')} and all marks`}
            subtitle="This term’s class is archived. You can still open it from Classes."
          />
        </RowGroup>
      </Section>
    </>
  );
}
