import { useMemo, useState } from 'react';

import type { Student } from '@/domain/entities/student';
import {
  buildImportDraft,
  type ImportDraft,
  type RowChoice,
  type RowChoices,
} from '@/domain/roster/buildImportDraft';
import { deriveStudents } from '@/domain/roster/deriveStudents';
import { parseRosterText } from '@/domain/roster/parseRosterText';
import type { ColumnMapping, ParsedRoster } from '@/domain/roster/rosterTypes';
import { UserFacingError } from '@/domain/UserFacingError';

export interface RosterFile {
  fileName: string;
  roster: ParsedRoster;
}

export interface RosterImport {
  text: string;
  /** While a file is chosen, it is imported instead of `text`. */
  file: RosterFile | null;
  /** The parsed input, with the teacher's column mapping if there is one. */
  roster: Omit<ParsedRoster, 'students'> | undefined;
  draft: ImportDraft | undefined;
  /** Why the input has no `draft`. */
  errorMessage: string | undefined;
  setText: (text: string) => void;
  setFile: (file: RosterFile | null) => void;
  setMapping: (mapping: ColumnMapping) => void;
  updateRowChoice: (rowKey: string, choice: RowChoice) => void;
}

interface Outcome<Value> {
  value?: Value;
  errorMessage?: string;
}

export function getImportErrorMessage(error: unknown): string {
  return error instanceof UserFacingError
    ? error.message
    : 'This roster could not be read. Try pasting only the names.';
}

function captureError<Value>(computeValue: () => Value): Outcome<Value> {
  try {
    return { value: computeValue() };
  } catch (error) {
    return { errorMessage: getImportErrorMessage(error) };
  }
}

/** Holds the input and the teacher's choices, and derives the preview from them. */
export function useRosterImport(classId: string, allStudents: Student[]): RosterImport {
  const [text, setText] = useState('');
  const [file, setFile] = useState<RosterFile | null>(null);
  const [columnChoice, setColumnChoice] = useState<{
    mapping: ColumnMapping;
    columnCount?: number;
  }>();
  const [choices, setChoices] = useState<RowChoices>({});

  const parsed = useMemo((): Outcome<ParsedRoster> => {
    if (file) return { value: file.roster };
    return text.trim() === '' ? {} : captureError(() => parseRosterText(text));
  }, [file, text]);

  // A chosen mapping survives edits to the text for as long as the columns stay.
  const columnCount = parsed.value?.table.rows[0]?.length;
  const chosenMapping =
    columnChoice?.columnCount === columnCount ? columnChoice?.mapping : undefined;

  const drafted = useMemo((): Outcome<ImportDraft> => {
    if (parsed.value === undefined) return {};
    const { table, students } = parsed.value;
    return captureError(() => {
      const rows = chosenMapping ? deriveStudents(table, chosenMapping) : students;
      return buildImportDraft(rows, allStudents, classId, choices);
    });
  }, [parsed, chosenMapping, allStudents, classId, choices]);

  function resetChoices(): void {
    setColumnChoice(undefined);
    setChoices({});
  }

  return {
    text,
    file,
    roster: parsed.value && { ...parsed.value, mapping: chosenMapping ?? parsed.value.mapping },
    draft: drafted.value,
    errorMessage: parsed.errorMessage ?? drafted.errorMessage,
    setText(newText) {
      setText(newText);
      if (newText === '') resetChoices();
    },
    setFile(newFile) {
      setFile(newFile);
      resetChoices();
    },
    setMapping: (mapping) => setColumnChoice({ mapping, columnCount }),
    updateRowChoice: (rowKey, choice) =>
      setChoices((current) => ({ ...current, [rowKey]: { ...current[rowKey], ...choice } })),
  };
}
