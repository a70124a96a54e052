import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
const PORT_PATTERN = /(?:"port":|http:\/\/127\.0\.0\.1:)(\d+)\D/;

export const RELEASE_COMMAND = ['npm', 'run', '--silent', 'server:start'] as const;
export const DEV_COMMAND = [process.execPath, '--import', 'tsx', 'dev/server/main.ts'] as const;

/** Runs a server on a free loopback port, with `settings` as its environment. */
export function spawnServer(
  [command, ...args]: readonly [string, ...string[]],
  settings: Record<string, string>,
) {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      NODE_ENV: 'production',
      npm_config_update_notifier: 'false',
      HOST: '127.0.0.1',
      PORT: '0',
      ...settings,
    },
  });
  let output = '';
  let hasExited = false;
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => {
    hasExited = true;
    return code;
  });

  async function waitForOutput(pattern: RegExp) {
    while (!pattern.test(output)) {
      if (hasExited) throw new Error(`The server exited before printing ${pattern}:\n${output}`);
      await sleep(20);
    }
    return output.match(pattern)?.[1];
  }

  return {
    exitCode,
    waitForOutput,
    getOutput: () => output,
    waitForUrl: async () => `http://127.0.0.1:${await waitForOutput(PORT_PATTERN)}`,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
