import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Percent from 'lucide-react-native/icons/percent';
import { useMemo, useState, type ReactElement } from 'react';

import { formatStudentName, type Student } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { IconButton } from '@/ui/Button';
import { CompactHeader } from '@/ui/Header';
import { ProgressBar } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { ChoiceSheet } from '@/ui/SelectRow';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { describeEntry, type ReadBackFormat, type ReadBackSource } from './describeEntry';
import { listFormatOptions } from './listFormatOptions';
import { PagingSurface } from './PagingSurface';
import { ReadBackPage } from './ReadBackPage';

interface ReadBackPagerProps {
  source: ReadBackSource;
  /** In roster order; not empty. */
  students: Student[];
}

export function ReadBackPager({ source, students }: ReadBackPagerProps): ReactElement {
  const navigation = useAppNavigation();
  const { haptics, locale } = useServices();
  const formatOptions = useMemo(() => listFormatOptions(source), [source]);
  const [format, setFormat] = useState<ReadBackFormat>(formatOptions[0]?.value ?? 'percent');
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);
  const [index, setIndex] = useState(0);

  const student = students[index];
  if (student === undefined) throw new Error(`students has no element at index ${index}.`);
  const nextStudent = students[index + 1];
  const name = formatStudentName(student);
  const entry = describeEntry(source, student.id, format, locale.decimalSeparator);

  const announcement = joinDetails(
    name,
    entry.kind !== 'blank' && entry.value,
    entry.caption,
    entry.kind !== 'status' && entry.status !== 'none' && entry.status,
    entry.penaltyNote,
  );
  useAnnouncement(announcement);

  function moveIndex(step: 1 | -1): void {
    haptics.playFeedback(students[index + step] === undefined ? 'error' : 'key');
    setIndex((current) => Math.min(Math.max(current + step, 0), students.length - 1));
  }

  const header = (
    <CompactHeader
      title={`${index + 1}/${students.length}`}
      subtitle={source.assignment?.title ?? source.grades.records.schoolClass.name}
      actions={
        <IconButton icon={Percent} label="Read back as" onPress={() => setIsChoosingFormat(true)} />
      }
    />
  );
  const footer = (
    <>
      <Row gap="md">
        <IconButton
          icon={ChevronLeft}
          label="Previous student"
          isDisabled={index === 0}
          isRepeatable
          onPress={() => moveIndex(-1)}
        />
        <Column isFlexible>
          <Text color="textSecondary" align="center" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {nextStudent ? `Next: ${formatStudentName(nextStudent)}` : 'That’s everyone'}
          </Text>
        </Column>
        {nextStudent ? (
          <IconButton
            icon={ChevronRight}
            label="Next student"
            variant="tinted"
            isRepeatable
            onPress={() => moveIndex(1)}
          />
        ) : (
          <IconButton icon={Check} label="Done" variant="primary" onPress={navigation.goBack} />
        )}
      </Row>
      <ProgressBar ratio={(index + 1) / students.length} />
    </>
  );

  return (
    <Screen layout="fill" isFullWidth header={header} footer={footer}>
      <PagingSurface onStep={moveIndex}>
        <ReadBackPage name={name} entry={entry} />
      </PagingSurface>
      {isChoosingFormat && (
        <ChoiceSheet
          label="Read back as"
          options={formatOptions}
          value={format}
          onChange={setFormat}
          onClose={() => setIsChoosingFormat(false)}
        />
      )}
    </Screen>
  );
}
