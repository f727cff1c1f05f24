import type {
  BuildRubricReply,
  BuildRubricRequest,
  DraftFeedbackReply,
  DraftFeedbackRequest,
  ReadPageReply,
  ReadPageRequest,
  WriteCommentsReply,
  WriteCommentsRequest,
} from './contract';

export type AiFailure =
  /** The AI switch in Settings is off. Callers detect this; a client never returns it. */
  | 'disabled'
  /** The build has no backend, and so no client. Callers detect this. */
  | 'notConfigured'
  /** The backend could not be reached. */
  | 'offline'
  | 'timeout'
  /** The model declined, or its reply was invalid. */
  | 'refused'
  /** The backend rejected the access key. */
  | 'unauthorized'
  | 'rateLimited'
  /** The request exceeds `MAX_REQUEST_BYTES`. */
  | 'tooLarge'
  | 'serverError'
  /** The caller aborted its signal. */
  | 'cancelled';

export type AiOutcome<Value> = { ok: true; value: Value } | { ok: false; failure: AiFailure };

type AiMethod<Request, Reply> = (
  request: Request,
  signal: AbortSignal,
) => Promise<AiOutcome<Reply>>;

/**
 * The transport to the backend. Its methods never reject, and send text unchanged: screens call
 * the `request…` functions of this directory, which replace names with tokens first.
 */
export interface AiClient {
  readPage: AiMethod<ReadPageRequest, ReadPageReply>;
  draftFeedback: AiMethod<DraftFeedbackRequest, DraftFeedbackReply>;
  buildRubric: AiMethod<BuildRubricRequest, BuildRubricReply>;
  writeComments: AiMethod<WriteCommentsRequest, WriteCommentsReply>;
}

/** The first argument of every `request…` function. */
export interface AiRequestContext {
  aiClient: AiClient;
  /** The names of this class's students, archived ones included, and of every current class's. */
  rosterNames: string[];
  signal: AbortSignal;
}
