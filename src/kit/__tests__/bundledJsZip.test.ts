// Metro resolves jszip to its browser bundle, which carries its own setImmediate polyfill.
jest.mock('jszip', () => jest.requireActual('jszip/dist/jszip.min.js'));

const nodeGlobals = { setImmediate, Buffer };
const setImmediateAsMicrotask = (callback) => queueMicrotask(callback);
const loadSampleKit = () => jest.requireActual('../../../test/kit/sampleKit');

beforeEach(() => {
  jest.resetModules();
  globalThis.setImmediate = setImmediateAsMicrotask;
});

afterEach(() => {
  Object.assign(globalThis, nodeGlobals);
});

test('the bundle keeps React Native’s setImmediate', () => {
  loadSampleKit();
  expect(globalThis.setImmediate).toBe(setImmediateAsMicrotask);
});

test('the bundle writes and reads a kit when setImmediate is a microtask', async () => {
  const { buildKitBytes, tryReadKit } = loadSampleKit();
  expect(await tryReadKit(await buildKitBytes())).toEqual({ pages: [Buffer.from('the will')] });
});

test('a build names the cause when jszip was loaded before the global Buffer', async () => {
  globalThis.Buffer = undefined;
  jest.requireMock('jszip');
  globalThis.Buffer = nodeGlobals.Buffer;

  await expect(loadSampleKit().buildKitBytes()).rejects.toThrow('global Buffer');
});
