import Copy from 'lucide-react-native/icons/copy';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { AiButton } from '@/components/ai/AiButton';
import { useDatabase } from '@/components/DatabaseContext';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { useSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import { useQuery } from '@/components/useQuery';
import { useTask } from '@/components/useTask';
import { deleteRubric, duplicateRubric } from '@/database/commands/rubricCommands';
import { observeRubrics } from '@/database/queries/rubricQueries';
import type { Rubric } from '@/domain/entities/rubric';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import { getRubricMaximum } from '@/domain/rubrics/rubricScore';
import { useAppNavigation } from '@/navigation/routes';
import { IconAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { RowSurface } from '@/ui/Card';
import { useConfirmation } from '@/ui/ConfirmationProvider';
import { EmptyState } from '@/ui/EmptyState';
import { LargeHeader } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { MenuButton } from '@/ui/MenuSheet';
import { LIST_PADDING, Screen } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';
import { VirtualList } from '@/ui/VirtualList';

export function RubricListScreen(): ReactElement {
  return (
    <ScreenQueryBoundary query={useQuery(observeRubrics)}>
      {(rubrics) => <RubricList rubrics={rubrics} />}
    </ScreenQueryBoundary>
  );
}

function RubricList({ rubrics }: { rubrics: Rubric[] }): ReactElement {
  const navigation = useAppNavigation();
  const { isAiEnabled } = useSettings();
  const header = <LargeHeader title="Rubrics" />;
  const footer = (
    <>
      <Button
        label="New rubric"
        icon={Plus}
        onPress={() => navigation.navigate('RubricEditor', {})}
      />
      {isAiEnabled && (
        <AiButton
          label="Draft with AI"
          variant="secondary"
          onPress={() => navigation.navigate('RubricBuilder', {})}
        />
      )}
    </>
  );

  if (rubrics.length === 0) {
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          icon={ListChecks}
          title="Add your first rubric"
          message="Mark with one tap for each criterion, and the total adds itself up."
        />
      </Screen>
    );
  }
  return (
    <Screen layout="fill" header={header} footer={footer}>
      <VirtualList
        data={rubrics}
        keyExtractor={(rubric) => rubric.id}
        contentContainerStyle={LIST_PADDING}
        renderItem={({ item, index }) => (
          <RowSurface isFirst={index === 0} isLast={index === rubrics.length - 1}>
            <RubricRow rubric={item} />
          </RowSurface>
        )}
        ListFooterComponent={
          <Text
            variant="caption"
            color="textSecondary"
            style={{ padding: SPACING.xs, paddingTop: SPACING.sm }}
          >
            Choose a rubric when you add an assignment. The assignment keeps its own copy, so
            changes here never alter a mark.
          </Text>
        }
      />
    </Screen>
  );
}

function RubricRow({ rubric }: { rubric: Rubric }): ReactElement {
  const { id: rubricId, title, criteria } = rubric;
  const database = useDatabase();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { formatNumber } = useFormatters();
  const { runTask } = useTask();

  function saveDuplicate(): void {
    runTask(() => duplicateRubric(database, rubric), `${title} was not duplicated.`);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${title}?`,
      message: 'Assignments that use it keep their own copies and marks. It cannot be undone.',
      confirmLabel: 'Delete rubric',
      isDestructive: true,
    });
    if (isConfirmed) runTask(() => deleteRubric(database, rubricId), `${title} was not deleted.`);
  }

  return (
    <Row style={{ paddingRight: SPACING.sm }}>
      <Column isFlexible>
        <ListRow
          title={title}
          subtitle={joinDetails(
            formatCount(criteria.length, 'criterion', 'criteria'),
            `Out of ${formatNumber(getRubricMaximum(rubric))}`,
          )}
          leading={<IconAvatar icon={ListChecks} />}
          onPress={() => navigation.navigate('RubricEditor', { rubricId })}
        />
      </Column>
      <MenuButton
        label={`Actions for ${title}`}
        title={title}
        items={[
          { label: 'Duplicate', icon: Copy, onPress: saveDuplicate },
          { label: 'Delete', icon: Trash2, isDestructive: true, onPress: confirmDeletion },
        ]}
      />
    </Row>
  );
}
