import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useDatabase } from '@/components/DatabaseContext';
import { GradingSystemRow } from '@/components/GradingSystemRow';
import { useSettings, useUpdateSettings } from '@/components/SettingsProvider';
import { useFormatters } from '@/components/useFormatters';
import { useFormTask } from '@/components/useTask';
import { updateSettings } from '@/database/commands/settingsCommands';
import { createDecimalTextSchema } from '@/domain/entities/decimalText';
import { settingsSchema, type Settings } from '@/domain/entities/settings';
import { Button } from '@/ui/Button';
import { RowGroup, Section } from '@/ui/Card';
import type { ChoiceProps } from '@/ui/choice';
import { LargeHeader } from '@/ui/Header';
import { SwitchRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { ChoiceList } from '@/ui/SelectRow';
import { FormTextField } from '@/ui/TextField';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

const formSchema = z.object({
  thresholdPct: createDecimalTextSchema(settingsSchema.shape.defaultThresholdPct),
});

const HAND_OPTIONS: ChoiceProps<Settings['keypadHand']>['options'] = [
  { value: 'right', label: 'Right hand', description: 'Enter is on the right.' },
  { value: 'left', label: 'Left hand', description: 'Enter is on the left.' },
];

/** A choice is saved at once. The typed threshold has a Save button, as it may be half typed. */
export function MarkingSettingsScreen(): ReactElement {
  const database = useDatabase();
  const settings = useSettings();
  const saveSettings = useUpdateSettings();
  const { formatNumber } = useFormatters();
  const { runTask, isRunning } = useFormTask();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { thresholdPct: formatNumber(settings.defaultThresholdPct) },
  });
  useDiscardGuard(formState.isDirty);

  async function saveThreshold(defaultThresholdPct: number): Promise<void> {
    await updateSettings(database, { defaultThresholdPct });
    reset({ thresholdPct: formatNumber(defaultThresholdPct) });
    Keyboard.dismiss();
  }

  function submitForm(): void {
    runTask(
      handleSubmit(({ thresholdPct }) => saveThreshold(thresholdPct)),
      'That setting was not saved.',
    );
  }

  return (
    <Screen
      header={<LargeHeader title="Grading and keypad" />}
      footer={formState.isDirty && <Button label="Save" isBusy={isRunning} onPress={submitForm} />}
    >
      <Section title="For new classes">
        <RowGroup>
          <GradingSystemRow
            value={settings.defaultGradingSystem}
            onChange={(defaultGradingSystem) => saveSettings({ defaultGradingSystem })}
          />
        </RowGroup>
      </Section>
      <FormTextField
        control={control}
        name="thresholdPct"
        label="Flag students below"
        hint="The classes you already have keep their own settings."
        suffix="%"
        keyboardType="decimal-pad"
        returnKeyType="done"
        onSubmitEditing={submitForm}
        selectTextOnFocus
      />
      <Section title="Keypad">
        <ChoiceList
          options={HAND_OPTIONS}
          value={settings.keypadHand}
          onChange={(keypadHand) => saveSettings({ keypadHand })}
        />
      </Section>
      <RowGroup>
        <SwitchRow
          title="One-tap scores"
          subtitle="For work with few points, show a button for every score in place of the keypad."
          isOn={settings.isOneTapScoringEnabled}
          onChange={(isOneTapScoringEnabled) => saveSettings({ isOneTapScoringEnabled })}
        />
      </RowGroup>
    </Screen>
  );
}
