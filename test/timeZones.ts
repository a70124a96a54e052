import { execFileSync } from 'node:child_process';

/** Calls an exported function in a new process, because Jest cannot change its own time zone. */
export function callInTimeZone(
  timeZone: string,
  modulePath: string,
  functionName: string,
  argumentLists: unknown[][],
) {
  const serializeArgument = (argument) =>
    argument instanceof Date ? `new Date(${argument.getTime()})` : JSON.stringify(argument);
  const calls = argumentLists.map(
    (args) => `target.${functionName}(${args.map(serializeArgument)})`,
  );
  const script = `const target = require(${JSON.stringify(modulePath)}); console.log(JSON.stringify([${calls}]));`;
  return JSON.parse(
    execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    }),
  );
}
