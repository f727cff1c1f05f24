import type { ReactElement } from 'react';

import { parseLocalDate, toLocalDate } from '@/domain/format/localDates';
import type { DatePickerProps } from '@/services/types';

export function BrowserDatePicker({ value, onSelect }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={toLocalDate(value)}
      onChange={({ target }) => target.value && onSelect(parseLocalDate(target.value))}
      style={{ margin: 16, padding: 12, fontSize: 16 }}
    />
  );
}
