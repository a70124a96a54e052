import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

/** Runs an installed package's command offline and returns its output. Throws when it fails. */
export function runCommand(command: string[], environment: Record<string, string> = {}): string {
  return execFileSync('npx', ['--no', '--', ...command], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
