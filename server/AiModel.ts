import type {
  BuildRubricRequest,
  DraftFeedbackRequest,
  ReadPageRequest,
  WriteCommentsRequest,
} from '@/ai/contract';

/**
 * Resolves to a candidate reply, which the route validates, or to `null` for a refusal. Rejects
 * when the model fails or `signal` aborts.
 */
export type ModelMethod<Request> = (request: Request, signal: AbortSignal) => Promise<unknown>;

export interface AiModel {
  readPage: ModelMethod<ReadPageRequest>;
  draftFeedback: ModelMethod<DraftFeedbackRequest>;
  buildRubric: ModelMethod<BuildRubricRequest>;
  writeComments: ModelMethod<WriteCommentsRequest>;
}

/** A model failure whose `message` holds no request or reply content, and so may be logged. */
export class ModelError extends Error {
  override name = 'ModelError';
}
