// Starts the development backend and Metro. PORT is Metro's port; the backend takes the next one.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import qrcode from 'qrcode-terminal';

import { startDevBackend } from './backend/startDevBackend';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanAddress?.address ?? 'localhost';
}

async function startDevelopment(): Promise<void> {
  const metroPort = Number(process.env.PORT ?? 8081);
  const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? getLanAddress();
  const backend = await startDevBackend({ port: metroPort + 1 });

  const expoArguments = ['start', __dirname, '--go', '--port', String(metroPort)];
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      // These keep the Expo CLI off the network. Headless mode also hides its own QR code.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_PUBLIC_DEV_HOST: host,
      EXPO_PUBLIC_DEV_BACKEND_PORT: String(backend.port),
      EXPO_PUBLIC_DEV_ACCESS_KEY: backend.accessKey,
    },
  });
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('SIGTERM', () => metro.kill());

  const expoGoUrl = `exp://${host}:${metroPort}`;
  qrcode.generate(expoGoUrl, { small: true });
  console.log(`Phone (Expo Go):  ${expoGoUrl}`);
  console.log(`Browser preview:  http://localhost:${metroPort}\n`);
}

void startDevelopment();
