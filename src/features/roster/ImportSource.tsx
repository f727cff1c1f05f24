import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useTask } from '@/components/useTask';
import { parseRosterFile } from '@/domain/roster/parseRosterFile';
import { MAX_ROSTER_BYTES, ROSTER_TOO_LARGE_MESSAGE } from '@/domain/roster/rosterLimits';
import { summarizeNames } from '@/domain/roster/summarizeNames';
import { useServices } from '@/services/ServicesContext';
import { IconAvatar } from '@/ui/Avatar';
import { Button, IconButton } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Column, Row } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import { useToast } from '@/ui/ToastProvider';

import { getImportErrorMessage, type RosterImport } from './useRosterImport';

/** The Names field with its Paste and file buttons, or else the chosen file and its names. */
export function ImportSource({ rosterImport }: { rosterImport: RosterImport }): ReactElement {
  const { file, draft, errorMessage, setFile } = rosterImport;
  if (file === null) return <NamesField rosterImport={rosterImport} />;
  const addedNames = draft?.addedRows.map(({ displayName }) => displayName) ?? [];
  return (
    <Column gap="md">
      <RowGroup>
        <ListRow
          title={file.fileName}
          subtitle={summarizeNames(addedNames)}
          leading={<IconAvatar icon={FileSpreadsheet} tone="success" />}
          trailing={
            <IconButton
              icon={X}
              label="Remove file"
              variant="muted"
              onPress={() => setFile(null)}
            />
          }
        />
      </RowGroup>
      {errorMessage !== undefined && (
        <Notice tone="danger" icon={TriangleAlert} message={errorMessage} />
      )}
    </Column>
  );
}

function NamesField({ rosterImport }: { rosterImport: RosterImport }): ReactElement {
  const { text, errorMessage, setText, setFile } = rosterImport;
  const { clipboard, documentPicker } = useServices();
  const showToast = useToast();
  const pasteTask = useTask();
  const fileTask = useTask();
  const [fileErrorMessage, setFileErrorMessage] = useState<string>();

  function changeText(newText: string): void {
    setFileErrorMessage(undefined);
    setText(newText);
  }

  async function pasteNames(): Promise<void> {
    const pastedText = await clipboard.readText();
    if (pastedText.trim() === '') {
      showToast({ message: 'Nothing to paste. Copy a list of names first.' });
      return;
    }
    Keyboard.dismiss();
    changeText(text.trim() === '' ? pastedText : `${text.trimEnd()}\n${pastedText}`);
  }

  async function pickFile(): Promise<void> {
    Keyboard.dismiss();
    const result = await documentPicker.pickDocument(MAX_ROSTER_BYTES);
    if (result.status === 'tooLarge') setFileErrorMessage(ROSTER_TOO_LARGE_MESSAGE);
    if (result.status !== 'picked') return;
    try {
      setFile({ fileName: result.fileName, roster: await parseRosterFile(result.bytes) });
    } catch (error) {
      setFileErrorMessage(getImportErrorMessage(error));
    }
  }

  return (
    <Column gap="md">
      <TextField
        label="Names"
        placeholder="Type or paste names"
        hint="One on each line, or cells copied from a spreadsheet."
        errorMessage={errorMessage}
        value={text}
        onChangeText={changeText}
        multiline
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Row gap="sm" isWrapping>
        <Button
          label="Paste"
          icon={ClipboardPaste}
          variant="tinted"
          shape="compact"
          style={styles.button}
          onPress={() => pasteTask.runTask(pasteNames, 'The clipboard could not be read.')}
        />
        <Button
          label="Choose a file"
          icon={FileSpreadsheet}
          variant="tinted"
          shape="compact"
          style={styles.button}
          isBusy={fileTask.isRunning}
          onPress={() => fileTask.runTask(pickFile, 'The file could not be opened.')}
        />
      </Row>
      {fileErrorMessage !== undefined && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title="Nothing was imported"
          message={fileErrorMessage}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
