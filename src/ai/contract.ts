// The HTTP contract between the app and server/. Text fields hold name tokens (S1), never names.
import { z } from 'zod';

import { LIMITS } from '@/domain/limits';

export const MAX_REQUEST_BYTES = 8 * 1024 * 1024;

const MAX_CRITERION_COUNT = 100;
const MAX_LEVEL_COUNT = 100;
/** A token can be longer than the name that it replaces, so request text exceeds `LIMITS`. */
const TOKEN_EXPANSION_FACTOR = 4;
/** The base64 encoding of the bytes FF D8 FF, which start every JPEG file. */
const JPEG_BASE64_PREFIX = '/9j/';

const labelSchema = z.string().max(LIMITS.nameLength * TOKEN_EXPANSION_FACTOR);
const textSchema = z.string().max(LIMITS.textLength * TOKEN_EXPANSION_FACTOR);
const pointsSchema = z.number().min(0).max(LIMITS.maxPoints);
const maxPointsSchema = pointsSchema.positive();
const percentSchema = z.number().min(0).max(100).nullable();

const imageSchema = z.object({
  mime_type: z.literal('image/jpeg'),
  // z.base64() decodes the whole string, which doubles the memory that a request needs.
  data: z
    .string()
    .startsWith(JPEG_BASE64_PREFIX)
    .regex(/^[A-Za-z0-9+/]+={0,2}$/),
});

const criterionSchema = z.object({
  id: z.string().regex(/^c\d{1,3}$/),
  name: labelSchema,
  levels: z
    .array(z.object({ label: labelSchema, points: pointsSchema }))
    .min(1)
    .max(MAX_LEVEL_COUNT),
});

const readPageRequestSchema = z.object({
  /** The assignment's title on the first line, then its answer key, if any. */
  prompt: textSchema,
  image: imageSchema,
  maxPoints: maxPointsSchema,
  criteria: z.array(criterionSchema).max(MAX_CRITERION_COUNT).optional(),
  additionalImages: z
    .array(imageSchema)
    .max(LIMITS.pagesPerPaper - 1)
    .optional(),
});

const draftFeedbackRequestSchema = z.object({
  studentToken: labelSchema.min(1),
  language: labelSchema,
  toneSample: textSchema,
  assignmentTitle: labelSchema,
  score: pointsSchema.nullable(),
  maxPoints: maxPointsSchema,
  criteria: z
    .array(z.object({ name: labelSchema, points: pointsSchema, maxPoints: pointsSchema }))
    .max(MAX_CRITERION_COUNT),
  transcript: textSchema,
});

const buildRubricRequestSchema = z.object({
  description: textSchema.trim().min(1),
  maxPoints: maxPointsSchema.optional(),
});

/** One student per request, so that a comment cannot mention another student's marks. */
const writeCommentsRequestSchema = z.object({
  studentToken: labelSchema.min(1),
  language: labelSchema,
  tone: z.enum(['encouraging', 'neutral', 'formal']),
  toneSample: textSchema,
  wordCount: z.int().min(10).max(400),
  className: labelSchema,
  overallPct: percentSchema,
  categories: z
    .array(z.object({ name: labelSchema, pct: percentSchema }))
    .max(LIMITS.assignmentsPerClass),
  /** Oldest first. */
  assignments: z
    .array(
      z.object({
        title: labelSchema,
        pct: percentSchema,
        status: z.enum(['none', 'missing', 'excused', 'incomplete', 'late']),
      }),
    )
    .max(LIMITS.assignmentsPerClass),
});

const replyTextSchema = z.string().trim().max(LIMITS.textLength);
const replyLabelSchema = z.string().trim().min(1).max(LIMITS.nameLength);

// Points in replies have no bounds: the teacher sees and corrects a value that is out of range.

const readPageReplySchema = z.object({
  transcript: replyTextSchema,
  suggestedScore: z.number(),
  reasoning: replyTextSchema,
  /** Points by the criterion ids of the request. */
  criteria: z.record(z.string(), z.number()).default({}),
});

const draftFeedbackReplySchema = z.object({ feedback: replyTextSchema.min(1) });

const buildRubricReplySchema = z.object({
  title: replyLabelSchema,
  criteria: z
    .array(
      z.object({
        name: replyLabelSchema,
        levels: z
          .array(z.object({ label: replyLabelSchema, points: z.number() }))
          .min(1)
          .max(MAX_LEVEL_COUNT),
      }),
    )
    .min(1)
    .max(MAX_CRITERION_COUNT),
});

const writeCommentsReplySchema = z.object({ comment: replyTextSchema.min(1) });

export const refusalSchema = z.object({ refused: z.literal(true) });

export type ReadPageRequest = z.infer<typeof readPageRequestSchema>;
export type ReadPageReply = z.infer<typeof readPageReplySchema>;
export type DraftFeedbackRequest = z.infer<typeof draftFeedbackRequestSchema>;
export type DraftFeedbackReply = z.infer<typeof draftFeedbackReplySchema>;
export type BuildRubricRequest = z.infer<typeof buildRubricRequestSchema>;
export type BuildRubricReply = z.infer<typeof buildRubricReplySchema>;
export type WriteCommentsRequest = z.infer<typeof writeCommentsRequestSchema>;
export type WriteCommentsReply = z.infer<typeof writeCommentsReplySchema>;

export interface AiEndpoint<Request, Reply> {
  path: string;
  requestSchema: z.ZodType<Request>;
  replySchema: z.ZodType<Reply>;
}

export const AI_ENDPOINTS = {
  readPage: {
    path: '/v1/ai/read-page',
    requestSchema: readPageRequestSchema,
    replySchema: readPageReplySchema,
  },
  draftFeedback: {
    path: '/v1/ai/draft-feedback',
    requestSchema: draftFeedbackRequestSchema,
    replySchema: draftFeedbackReplySchema,
  },
  buildRubric: {
    path: '/v1/ai/build-rubric',
    requestSchema: buildRubricRequestSchema,
    replySchema: buildRubricReplySchema,
  },
  writeComments: {
    path: '/v1/ai/write-comments',
    requestSchema: writeCommentsRequestSchema,
    replySchema: writeCommentsReplySchema,
  },
} satisfies Record<string, AiEndpoint<unknown, unknown>>;
