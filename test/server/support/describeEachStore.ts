import { startTestServer } from '../startTestServer';
import { startApp } from './startApp';

/** Runs `defineTests` against both stores. Its `server` argument is filled in before the tests. */
export function describeEachStore(title, defineTests, options = {}) {
  describe.each([
    ['PostgreSQL', startTestServer],
    ['memory', startApp],
  ])(`${title} (%s)`, (_storeName, startServer) => {
    const server = {};
    beforeAll(async () => Object.assign(server, await startServer(options)));
    afterAll(() => server.close?.());
    defineTests(server);
  });
}
