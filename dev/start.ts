// `npm run dev`: the API server, and one bundler for the browser preview and the development build.
import { spawn } from 'node:child_process';

import { DEV_SERVER_PORT } from './serverUrl';

const BUNDLER_PORT = process.env.RCT_METRO_PORT ?? '8081';

const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...(process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
};

console.log(`Browser preview: http://localhost:${BUNDLER_PORT}`);
console.log(
  `Development build: open it on a phone on this network and choose port ${BUNDLER_PORT}`,
);

const children = [
  spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    env: { ...env, PORT: String(DEV_SERVER_PORT) },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--dev-client',
      '--port',
      BUNDLER_PORT,
      ...process.argv.slice(2),
    ],
    { env, stdio: 'inherit' },
  ),
];

function stopChildren(): void {
  for (const child of children) child.kill();
}

for (const child of children) {
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}
process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
