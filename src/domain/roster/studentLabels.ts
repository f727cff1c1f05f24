import type { Student } from '@/domain/entities/student';

import { normalizeName } from './normalizeName';

type LabelledName = Pick<Student, 'displayName' | 'label'>;

export const DUPLICATE_NAME_MESSAGE =
  'Another student has this name. Enter a label that tells them apart.';

/** Returns a key that is equal for two students whom a teacher could not tell apart. */
export function getLabelledNameKey({ displayName, label }: LabelledName): string {
  return `${normalizeName(displayName)}\n${normalizeName(label)}`;
}

/** Returns no label if the name is not in `usedKeys`, and otherwise the lowest unused number. */
export function getDefaultLabel(displayName: string, usedKeys: ReadonlySet<string>): string {
  const unlabelledKey = getLabelledNameKey({ displayName, label: '' });
  if (!usedKeys.has(unlabelledKey)) return '';
  let labelNumber = 2;
  while (usedKeys.has(`${unlabelledKey}${labelNumber}`)) labelNumber += 1;
  return String(labelNumber);
}
