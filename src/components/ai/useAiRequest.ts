import { useCallback, useEffect, useRef } from 'react';
import { firstValueFrom } from 'rxjs';

import type { AiOutcome, AiRequestContext } from '@/ai/AiClient';
import { useDatabase } from '@/components/DatabaseContext';
import { getProtectedNames } from '@/database/queries/rosterNameQueries';
import { observeSettings } from '@/database/queries/settingsQueries';
import { useServices } from '@/services/ServicesContext';

export type SendAiRequest = <Value>(
  request: (context: AiRequestContext) => Promise<AiOutcome<Value>>,
) => Promise<AiOutcome<Value>>;

/**
 * Returns a stable function that runs a `request…` function of src/ai/ with the protected names of
 * `classId`, if AI is available. It never rejects. Unmounting cancels every request in flight.
 */
export function useAiRequest(classId: string | null): SendAiRequest {
  const database = useDatabase();
  const { aiClient, connectivity } = useServices();
  const controllerRef = useRef(new AbortController());

  useEffect(() => {
    if (controllerRef.current.signal.aborted) controllerRef.current = new AbortController();
    const controller = controllerRef.current;
    return () => controller.abort();
  }, []);

  return useCallback<SendAiRequest>(
    async (request) => {
      const { signal } = controllerRef.current;
      try {
        const { isAiEnabled } = await firstValueFrom(observeSettings(database));
        if (!isAiEnabled) return { ok: false, failure: 'disabled' };
        if (aiClient === null) return { ok: false, failure: 'notConfigured' };
        if (!(await connectivity.isConnected())) return { ok: false, failure: 'offline' };
        const rosterNames = await getProtectedNames(database, classId);
        if (signal.aborted) return { ok: false, failure: 'cancelled' };
        const outcome = await request({ aiClient, rosterNames, signal });
        return signal.aborted ? { ok: false, failure: 'cancelled' } : outcome;
      } catch {
        return { ok: false, failure: signal.aborted ? 'cancelled' : 'serverError' };
      }
    },
    [database, aiClient, connectivity, classId],
  );
}
