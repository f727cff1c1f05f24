import OpenAI, { APIError } from 'openai';
import { z } from 'zod';

import { parseJson } from '@/ai/parseJson';

import { ModelError, type AiModel } from './AiModel';
import type { ModelConfiguration } from './configuration';
import {
  BUILD_RUBRIC_TASK,
  createReadPageTask,
  DRAFT_FEEDBACK_TASK,
  WRITE_COMMENTS_TASK,
  type ModelTask,
} from './modelTasks';

type UserContent = OpenAI.ChatCompletionUserMessageParam['content'];

function createClient({ baseUrl, apiKey }: ModelConfiguration): OpenAI {
  const headers = {
    'Content-Type': 'application/json',
    ...(apiKey !== null && { Authorization: `Bearer ${apiKey}` }),
  };
  return new OpenAI({
    baseURL: baseUrl,
    // The constructor requires a key. This value is never sent.
    apiKey: 'unused',
    // The client derives headers from OPENAI_* variables, and no option disables
    // OPENAI_CUSTOM_HEADERS, so all of its headers are replaced.
    fetch: (url, init) => fetch(url, { ...init, headers }),
    maxRetries: 0,
    logLevel: 'off',
  });
}

/** Drops the original message, in which a model server may quote its input or output. */
function throwModelError(error: unknown): never {
  const hasStatus = error instanceof APIError && error.status !== undefined;
  throw new ModelError(
    hasStatus ? `model server returned status ${error.status}` : 'model server did not reply',
  );
}

/** Calls a vision model through the Chat Completions API of an OpenAI-compatible server. */
export function createOpenAiModel(configuration: ModelConfiguration): AiModel {
  const client = createClient(configuration);

  async function runTask<Output>(
    task: ModelTask<Output>,
    content: UserContent,
    signal: AbortSignal,
  ): Promise<Output | null> {
    const completion = await client.chat.completions
      .create(
        {
          model: configuration.modelName,
          messages: [
            { role: 'system', content: task.systemPrompt },
            { role: 'user', content },
          ],
          response_format: {
            type: 'json_schema',
            json_schema: {
              name: task.name,
              strict: true,
              schema: z.toJSONSchema(task.outputSchema),
            },
          },
          max_tokens: task.maxOutputTokens,
        },
        { signal },
      )
      .catch(throwModelError);

    // A URL that is not a model server can answer 200 with any body.
    const choice = completion?.choices?.[0];
    if (!choice?.message) throw new ModelError('model server reply has no choices[0].message');
    if (choice.finish_reason !== 'stop' || choice.message.refusal) return null;
    return task.outputSchema.safeParse(parseJson(choice.message.content ?? '')).data ?? null;
  }

  return {
    async readPage(request, signal) {
      const { image, additionalImages = [], ...textFields } = request;
      const content: UserContent = [
        { type: 'text', text: JSON.stringify(textFields) },
        ...[image, ...additionalImages].map(({ mime_type, data }) => ({
          type: 'image_url' as const,
          image_url: { url: `data:${mime_type};base64,${data}` },
        })),
      ];
      const output = await runTask(createReadPageTask(request), content, signal);
      return output?.isReadable ? output : null;
    },
    draftFeedback: (request, signal) =>
      runTask(DRAFT_FEEDBACK_TASK, JSON.stringify(request), signal),
    buildRubric: (request, signal) => runTask(BUILD_RUBRIC_TASK, JSON.stringify(request), signal),
    writeComments: (request, signal) =>
      runTask(WRITE_COMMENTS_TASK, JSON.stringify(request), signal),
  };
}
