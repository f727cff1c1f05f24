import { useMemo } from 'react';

import { formatShortDate } from '@/domain/format/localDates';
import { formatNumber, formatPercent } from '@/domain/format/numbers';
import { convertPercentToGrade, type GradeScale } from '@/domain/grading/gradingSystems';
import { useServices } from '@/services/ServicesContext';

import { useSettings } from './SettingsProvider';

const HIDDEN_VALUE_TEXT = '••';

export interface Formatters {
  /** For a number that is not a result, such as a maximum, a weight or a typed entry. */
  formatNumber: (value: number) => string;
  formatDate: (localDate: string) => string;
  /** Formats the local day, month and year of an ISO `timestamp`. */
  formatTimestamp: (timestamp: string) => string;
  /** These three are for results, which "Hide marks" masks. */
  formatScore: (score: number) => string;
  formatPercent: (percent: number | null) => string;
  /** Returns an empty string for the percentage system, whose grade repeats the percentage. */
  formatGrade: (percent: number | null, scale: GradeScale) => string;
}

/** Returns the display formatters for the device's locale. */
export function useFormatters(): Formatters {
  const { decimalSeparator, languageTag } = useServices().locale;
  const { areMarksHidden } = useSettings();
  return useMemo(() => {
    const maskResult = (text: string): string => (areMarksHidden ? HIDDEN_VALUE_TEXT : text);
    return {
      formatNumber: (value) => formatNumber(value, decimalSeparator),
      formatDate: (localDate) => formatShortDate(localDate, languageTag),
      formatTimestamp: (timestamp) =>
        new Date(timestamp).toLocaleDateString(languageTag, {
          day: 'numeric',
          month: 'short',
          year: 'numeric',
        }),
      formatScore: (score) => maskResult(formatNumber(score, decimalSeparator)),
      formatPercent: (percent) => maskResult(formatPercent(percent, decimalSeparator)),
      formatGrade: (percent, scale) =>
        areMarksHidden || percent === null || scale.gradingSystem === 'percentage'
          ? ''
          : convertPercentToGrade(percent, scale, decimalSeparator),
    };
  }, [decimalSeparator, languageTag, areMarksHidden]);
}
