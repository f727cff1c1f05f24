import type { AiClient, AiFailure, AiOutcome } from './AiClient';
import { AI_ENDPOINTS, MAX_REQUEST_BYTES, refusalSchema, type AiEndpoint } from './contract';
import { parseJson } from './parseJson';

interface HttpAiClientOptions {
  baseUrl: string;
  accessKey: string;
  /** The deadline of a whole call, including its retry. */
  timeoutMs?: number;
  retryDelayMs?: number;
  fetch?: typeof globalThis.fetch;
}

interface HttpResponse {
  status: number;
  text: string;
}

const FAILURES_BY_STATUS: Partial<Record<number, AiFailure>> = {
  401: 'unauthorized',
  403: 'unauthorized',
  408: 'timeout',
  413: 'tooLarge',
  429: 'rateLimited',
  504: 'timeout',
};

function isRetryable(status: number): boolean {
  return status === 429 || status >= 500;
}

function parseResponse<Reply>(
  { status, text }: HttpResponse,
  replySchema: AiEndpoint<unknown, Reply>['replySchema'],
): AiOutcome<Reply> {
  if (status !== 200) return { ok: false, failure: FAILURES_BY_STATUS[status] ?? 'serverError' };
  const json = parseJson(text);
  const reply = replySchema.safeParse(json);
  if (!reply.success || refusalSchema.safeParse(json).success) {
    return { ok: false, failure: 'refused' };
  }
  return { ok: true, value: reply.data };
}

/** Resolves after `delayMs`, or rejects when `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('signal aborted during the retry delay'));
    });
  });
}

/**
 * Settles with the first of `operation`, the timeout and `callerSignal`, so that a late reply is
 * ignored even if the platform's fetch does not react to the abort.
 */
async function runWithDeadline<Reply>(
  operation: (signal: AbortSignal) => Promise<AiOutcome<Reply>>,
  timeoutMs: number,
  callerSignal: AbortSignal,
): Promise<AiOutcome<Reply>> {
  if (callerSignal.aborted) return { ok: false, failure: 'cancelled' };
  const controller = new AbortController();
  return new Promise((resolve) => {
    const timer = setTimeout(() => abortOperation('timeout'), timeoutMs);
    const handleCallerAbort = (): void => abortOperation('cancelled');

    function settleCall(outcome: AiOutcome<Reply>): void {
      clearTimeout(timer);
      callerSignal.removeEventListener('abort', handleCallerAbort);
      resolve(outcome);
    }

    function abortOperation(failure: AiFailure): void {
      settleCall({ ok: false, failure });
      controller.abort();
    }

    callerSignal.addEventListener('abort', handleCallerAbort);
    operation(controller.signal).then(settleCall, () =>
      settleCall({ ok: false, failure: 'offline' }),
    );
  });
}

export function createHttpAiClient({
  baseUrl,
  accessKey,
  timeoutMs = 30_000,
  retryDelayMs = 2_000,
  fetch = globalThis.fetch,
}: HttpAiClientOptions): AiClient {
  async function postJson(path: string, body: string, signal: AbortSignal): Promise<HttpResponse> {
    const response = await fetch(baseUrl.replace(/\/+$/, '') + path, {
      method: 'POST',
      headers: { Authorization: `Bearer ${accessKey}`, 'Content-Type': 'application/json' },
      body,
      credentials: 'omit',
      signal,
    });
    return { status: response.status, text: await response.text() };
  }

  async function callEndpoint<Request, Reply>(
    { path, replySchema }: AiEndpoint<Request, Reply>,
    request: Request,
    callerSignal: AbortSignal,
  ): Promise<AiOutcome<Reply>> {
    const body = JSON.stringify(request);
    // `length` is a lower bound of the UTF-8 size; the backend applies the exact limit.
    if (body.length > MAX_REQUEST_BYTES) return { ok: false, failure: 'tooLarge' };

    async function postWithRetry(signal: AbortSignal): Promise<AiOutcome<Reply>> {
      const response = await postJson(path, body, signal);
      if (signal.aborted || !isRetryable(response.status))
        return parseResponse(response, replySchema);
      await waitForDelay(retryDelayMs, signal);
      return parseResponse(await postJson(path, body, signal), replySchema);
    }

    return runWithDeadline(postWithRetry, timeoutMs, callerSignal);
  }

  return {
    readPage: (request, signal) => callEndpoint(AI_ENDPOINTS.readPage, request, signal),
    draftFeedback: (request, signal) => callEndpoint(AI_ENDPOINTS.draftFeedback, request, signal),
    buildRubric: (request, signal) => callEndpoint(AI_ENDPOINTS.buildRubric, request, signal),
    writeComments: (request, signal) => callEndpoint(AI_ENDPOINTS.writeComments, request, signal),
  };
}
