import { useState, type ReactElement } from 'react';

import { gradingSystemSchema, type GradingSystem } from '@/domain/entities/schoolClass';
import { GRADING_SYSTEM_NAMES } from '@/domain/grading/gradingSystems';
import { ListRow } from '@/ui/ListRow';
import { ChoiceSheet } from '@/ui/SelectRow';

const DESCRIPTIONS: Record<GradingSystem, string> = {
  points: 'A from 90%, B from 80%, down to F',
  percentage: 'The percentage alone',
  passFail: 'A pass from 50%',
  gcse: '9 is best, with your own boundaries',
  ib: '7 is best, with your own boundaries',
  german: '1 is best, with your own boundaries',
  fivePoint: '1 to 5, and 5 is best',
  zeroToTen: '0 to 10, and 10 is best',
};

const OPTIONS = gradingSystemSchema.options.map((value) => ({
  value,
  label: GRADING_SYSTEM_NAMES[value],
  description: DESCRIPTIONS[value],
}));

interface GradingSystemRowProps {
  value: GradingSystem;
  onChange: (value: GradingSystem) => void;
}

/** Like `SelectRow`, with the value below the title, because the system names are long. */
export function GradingSystemRow(props: GradingSystemRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Grading system"
        subtitle={GRADING_SYSTEM_NAMES[props.value]}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          {...props}
          label="Grading system"
          options={OPTIONS}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
