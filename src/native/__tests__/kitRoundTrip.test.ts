import { mockQuickCrypto } from './support/quickCrypto';

jest.mock('../../../modules/system-calls', () => jest.requireActual('./support/systemCalls'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
// Metro resolves jszip to its browser bundle.
jest.mock('jszip', () => jest.requireActual('jszip/dist/jszip.min.js'));

test("builds and opens a kit with the phone's Buffer, crypto library and file store", async () => {
  mockQuickCrypto();
  jest.requireActual('../installGlobals');
  const sampleKit = jest.requireActual('../../../test/kit/sampleKit');
  const { openKit } = jest.requireActual('../../kit/openKit');
  const platform = {
    crypto: jest.requireActual('../crypto').crypto,
    files: jest.requireActual('../fileStore').fileStore,
  };

  await sampleKit.writeSampleKit(platform);
  const kit = await openKit(platform, sampleKit.KIT_PATH, sampleKit.CARD);

  expect(kit.manifest.messages).toEqual([sampleKit.MESSAGE]);
  expect((await sampleKit.readAllPages(kit)).map(String)).toEqual(['the will']);
});
