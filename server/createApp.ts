import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';

import { AI_ENDPOINTS, MAX_REQUEST_BYTES, type AiEndpoint } from '@/ai/contract';

import { ModelError, type AiModel, type ModelMethod } from './AiModel';
import type { ServerLimits } from './configuration';
import { createLimitMiddlewares } from './requestLimits';

const AI_ROUTES = '/v1/ai/*';
/** The conventional status for a request that the client cancelled. It appears only in the log. */
const CLIENT_CLOSED_STATUS = 499;

interface RequestLogEntry {
  route: string;
  status: number;
  durationMs: number;
  error?: string;
}

export interface AppOptions {
  model: AiModel;
  accessKeys: string[];
  limits: ServerLimits;
  logRequest: (entry: RequestLogEntry) => void;
}

/** Any error but a `ModelError` may quote content in its message, so only its name is logged. */
function describeError(error: Error | undefined): string | undefined {
  if (error instanceof HTTPException) return undefined;
  return error instanceof ModelError ? error.message : error?.name;
}

function createLogMiddleware(logRequest: AppOptions['logRequest']): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    logRequest({
      // The registered pattern, because the requested path is text from the client.
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTime),
      error: describeError(context.error),
    });
  };
}

/** Also covers a key with invalid characters, for which `bearerAuth` would answer 400. */
function rejectAccessKey(context: Context): Response {
  return context.json({ error: 'missing or invalid access key' }, 401);
}

function handleError(error: Error, context: Context): Response {
  if (error instanceof HTTPException) return error.getResponse();
  if (error instanceof ModelError) return context.json({ error: 'model request failed' }, 502);
  return context.json({ error: 'internal error' }, 500);
}

function addModelRoute<Request, Reply>(
  app: Hono,
  { path, requestSchema, replySchema }: AiEndpoint<Request, Reply>,
  callModel: ModelMethod<Request>,
  timeoutMs: number,
): void {
  app.post(path, async (context) => {
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const request = requestSchema.safeParse(await context.req.raw.json().catch(() => undefined));
    if (!request.success) {
      const fieldName = request.error.issues[0]?.path.join('.') || 'body';
      return context.json({ error: `invalid request: ${fieldName}` }, 400);
    }

    try {
      const signal = AbortSignal.any([timeoutSignal, context.req.raw.signal]);
      const reply = replySchema.safeParse(await callModel(request.data, signal));
      return Response.json(reply.success ? reply.data : { refused: true });
    } catch (error) {
      if (context.req.raw.signal.aborted)
        return new Response(null, { status: CLIENT_CLOSED_STATUS });
      if (!timeoutSignal.aborted) throw error;
      return context.json({ error: `model did not reply within ${timeoutMs} ms` }, 504);
    }
  });
}

/** Keeps replies, which quote students' work, out of proxy and device caches. */
const forbidCaching: MiddlewareHandler = async (context, next) => {
  await next();
  context.header('Cache-Control', 'no-store');
};

export function createApp({ model, accessKeys, limits, logRequest }: AppOptions): Hono {
  const app = new Hono();
  app.onError(handleError);
  app.get('/health', (context) => context.json({ status: 'ok' }));

  // The key and the limits are checked before the body is read, which bounds memory.
  app.use(
    AI_ROUTES,
    createLogMiddleware(logRequest),
    forbidCaching,
    bearerAuth({
      token: accessKeys,
      noAuthenticationHeader: { message: rejectAccessKey },
      invalidAuthenticationHeader: { message: rejectAccessKey },
      invalidToken: { message: rejectAccessKey },
    }),
    ...createLimitMiddlewares(limits),
    bodyLimit({
      maxSize: MAX_REQUEST_BYTES,
      onError: (context) => context.json({ error: `body exceeds ${MAX_REQUEST_BYTES} bytes` }, 413),
    }),
  );

  addModelRoute(app, AI_ENDPOINTS.readPage, model.readPage, limits.timeoutMs);
  addModelRoute(app, AI_ENDPOINTS.draftFeedback, model.draftFeedback, limits.timeoutMs);
  addModelRoute(app, AI_ENDPOINTS.buildRubric, model.buildRubric, limits.timeoutMs);
  addModelRoute(app, AI_ENDPOINTS.writeComments, model.writeComments, limits.timeoutMs);
  return app;
}
