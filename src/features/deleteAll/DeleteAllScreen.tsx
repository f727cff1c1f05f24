import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';

import { useMaintenance } from '@/components/DatabaseContext';
import { useQuery } from '@/components/useQuery';
import { deleteAllData } from '@/database/deleteAllData';
import { observeClasses } from '@/database/queries/classQueries';
import { formatCount } from '@/domain/format/numbers';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { LargeHeader } from '@/ui/Header';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllScreen(): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const runMaintenance = useMaintenance();
  const classes = useQuery(observeClasses).data;
  const [typedWord, setTypedWord] = useState('');

  function deleteAll(): void {
    runMaintenance({
      title: 'Deleting everything',
      successMessage: 'All data has been deleted.',
      failureMessage: 'Not everything could be deleted. Restart the app and try again.',
      run: () => deleteAllData(services),
    });
  }

  const classesText = classes ? formatCount(classes.length, 'class', 'classes') : 'your classes';
  return (
    <Screen
      header={<LargeHeader title="Delete all data" />}
      footer={
        <Button
          label="Delete everything"
          variant="destructive"
          isDisabled={typedWord.trim() !== CONFIRMATION_WORD}
          onPress={deleteAll}
        />
      }
    >
      <Notice
        tone="danger"
        icon={TriangleAlert}
        title="This cannot be undone"
        message={`It erases ${classesText} and every student, mark, comment, rubric, photo and setting in this app. Backups and exports that you saved elsewhere are not touched.`}
        actions={
          <Button
            label="Back up first"
            variant="secondary"
            shape="compact"
            onPress={() => navigation.navigate('Backup')}
          />
        }
      />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={typedWord}
        onChangeText={setTypedWord}
      />
    </Screen>
  );
}
