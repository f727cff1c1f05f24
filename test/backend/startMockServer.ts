import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Starts an HTTP server on loopback. The last of `responders` answers all later requests. */
export async function startMockServer(...responders) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    const sendResponse = responders[requests.length] ?? responders.at(-1);
    const closed = once(response, 'close');
    requests.push({ path: request.url, headers: request.headers, body, closed });
    sendResponse(response);
    server.emit('recorded');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    requests,
    async waitForRequest() {
      if (requests.length === 0) await once(server, 'recorded');
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function respondWithText(text, status = 200) {
  return (response) => response.writeHead(status, { 'Content-Type': 'application/json' }).end(text);
}

export function respondWithJson(body, status = 200) {
  return respondWithText(JSON.stringify(body), status);
}

/** Responds like the Chat Completions API. An `output` that is not a string is serialized. */
export function respondWithCompletion(output, finishReason = 'stop') {
  const content = typeof output === 'string' ? output : JSON.stringify(output);
  return respondWithJson({
    choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }],
  });
}

export function respondWithStalledBody(response) {
  response.writeHead(200, { 'Content-Type': 'application/json' }).write('{"choices":');
}
