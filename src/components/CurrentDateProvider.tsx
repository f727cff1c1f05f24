import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { toLocalDate } from '@/domain/format/localDates';
import { useServices } from '@/services/ServicesContext';

// Polling also follows a change of time zone or system time, which a midnight timeout would miss.
const POLL_INTERVAL_MS = 30_000;

const CurrentDateContext = createContext('');

export function CurrentDateProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [currentDate, setCurrentDate] = useState(() => toLocalDate(clock.getCurrentTime()));

  useEffect(() => {
    const refreshDate = (): void => setCurrentDate(toLocalDate(clock.getCurrentTime()));
    const intervalId = setInterval(refreshDate, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshDate);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock]);

  return <CurrentDateContext value={currentDate}>{children}</CurrentDateContext>;
}

/** Returns the local date as YYYY-MM-DD, and renders again when it changes. */
export function useCurrentDate(): string {
  return use(CurrentDateContext);
}
