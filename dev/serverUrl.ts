export const DEV_SERVER_PORT = 8787;

/** `npm run dev` starts the server on the machine that serves the bundle. */
export function getDevServerUrl(bundlerHost: string): string {
  return `http://${bundlerHost}:${DEV_SERVER_PORT}`;
}
