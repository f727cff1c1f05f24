// The production entry point: `npm run server`.
import { existsSync } from 'node:fs';

import { readServerConfiguration } from './configuration';
import { createApp } from './createApp';
import { createOpenAiModel } from './createOpenAiModel';
import { startServer } from './startServer';

async function runServer(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const { host, port, accessKeys, model, limits } = readServerConfiguration(process.env);
  const app = createApp({
    model: createOpenAiModel(model),
    accessKeys,
    limits,
    logRequest: (entry) => console.log(JSON.stringify(entry)),
  });
  const server = await startServer(app, { host, port });
  console.log(`Listening on port ${server.port}`);
  process.once('SIGTERM', server.stopListening);
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
