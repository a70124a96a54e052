import { decryptKit, encryptKit } from '../../../test/kit/independentFormat';
import {
  buildKitBytes,
  CARD,
  createBytes,
  createContents,
  createDocument,
  createKitPlatform,
  createPage,
  IDENTITY,
  KEY,
  KIT_PATH,
  openKitBytes,
  readAllPages,
  readSource,
  tryReadKit,
} from '../../../test/kit/sampleKit';
import { CancelledError } from '../../utils/scheduling';
import { writeKitContainer } from '../container';
import { openKit } from '../openKit';

const OTHER_KEY = createBytes(32);
const OTHER_KIT_ID = '11111111-1111-4111-8111-111111111111';

let kitBytes;
let largeKitBytes;

beforeAll(async () => {
  kitBytes = await buildKitBytes();
  const document = createDocument({ pages: [createPage(createBytes(2 * 2 ** 20))] });
  largeKitBytes = await buildKitBytes({ contents: createContents([document]) });
});

/** Returns live counts of the bytes read from `files` and of its open readers. */
function trackReaders(files) {
  const counts = { readBytes: 0, openReaders: 0 };
  const { openReader } = files;
  files.openReader = (path) => {
    const reader = openReader(path);
    counts.openReaders++;
    return {
      ...reader,
      read(offset, length) {
        counts.readBytes += length;
        return reader.read(offset, length);
      },
      close: () => counts.openReaders--,
    };
  };
  return counts;
}

describe('a damaged file', () => {
  // Both codes show "File damaged or wrong card." The mask 0x03 turns the digit 1 into 2.
  test.each([0x01, 0x03, 0xff])(
    'gives corrupt_file or wrong_key for each byte XOR %i',
    async (mask) => {
      const codes = new Set();
      for (let index = 0; index < kitBytes.length; index++) {
        const damagedBytes = Buffer.from(kitBytes);
        damagedBytes[index] ^= mask;
        codes.add((await tryReadKit(damagedBytes)).failure?.code);
      }
      expect(codes).toEqual(new Set(['corrupt_file', 'wrong_key']));
    },
  );

  test('gives corrupt_file for each truncation, or not_a_kit inside the magic bytes', async () => {
    for (let length = 0; length < kitBytes.length; length++) {
      const { failure } = await tryReadKit(kitBytes.subarray(0, length));
      const code = length > 0 && length < 8 ? 'not_a_kit' : 'corrupt_file';
      expect({ length, code: failure?.code }).toEqual({ length, code });
    }
  });

  test('reports a verified key when only the tag fails', async () => {
    const { failure } = await tryReadKit(Buffer.concat([kitBytes, Buffer.from('\n')]));
    expect(failure).toEqual({ code: 'corrupt_file', isKeyVerified: true });
  });

  test.each(['', 'yesterday', '2027-02-30T10:00:00Z'])(
    'never exposes the invalid builtAt %j',
    async (builtAt) => {
      const { failure } = await tryReadKit(
        encryptKit(createBytes(64), KEY, { ...IDENTITY, builtAt }),
      );
      expect(failure).toEqual({ code: 'corrupt_file', isKeyVerified: false });
    },
  );
});

describe('a wrong card', () => {
  test.each([
    ['another kit’s ID', OTHER_KIT_ID, 'kit_id_mismatch'],
    ['this kit’s ID', IDENTITY.kitId, 'wrong_key'],
    ['no kit ID', null, 'wrong_key'],
  ])('with %s reports the file’s identity', async (_name, kitId, code) => {
    const { failure } = await tryReadKit(kitBytes, { kitId, key: OTHER_KEY });
    expect(failure).toEqual({ code, fileKitId: IDENTITY.kitId, fileBuiltAt: IDENTITY.builtAt });
  });

  test('is rejected from the start of the file alone', async () => {
    const platform = createKitPlatform(largeKitBytes);
    const counts = trackReaders(platform.files);

    await expect(openKit(platform, KIT_PATH, { ...CARD, key: OTHER_KEY })).rejects.toThrow(
      'wrong_key',
    );

    expect(counts.readBytes).toBeLessThan(5000);
  });
});

test('accepts a header with white space, an unescaped brace and an unknown key', async () => {
  const identity = { ...IDENTITY, vaultName: 'a } b' };
  const { zipBytes } = decryptKit(kitBytes, KEY);

  const kit = await openKitBytes(encryptKit(zipBytes, KEY, { ...identity, writer: 'other' }));

  expect(kit.identity).toEqual(identity);
});

test('reports progress for each chunk', async () => {
  const onProgress = jest.fn();
  await openKitBytes(largeKitBytes, CARD, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([expect.closeTo(0.5), expect.closeTo(1), 1]);
});

test('stops at the next chunk when aborted', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: jest.fn(() => controller.abort()) };

  await expect(openKitBytes(largeKitBytes, CARD, options)).rejects.toThrow(CancelledError);

  expect(options.onProgress).toHaveBeenCalledTimes(1);
});

test('holds no file handle, even in an unfinished stream', async () => {
  const platform = createKitPlatform(largeKitBytes);
  const counts = trackReaders(platform.files);

  const kit = await openKit(platform, KIT_PATH, CARD);
  await kit.zipSource.readChunks().next();
  await kit.getPageSource(kit.manifest.documents[0].pages[0]).readChunks().next();

  expect(counts.openReaders).toBe(0);
});

test('a FileStore error at any read propagates unchanged', async () => {
  const platform = createKitPlatform(kitBytes);
  const { openReader } = platform.files;
  const spy = jest.spyOn(platform.files, 'openReader');
  const readKit = async () => readAllPages(await openKit(platform, KIT_PATH, CARD));
  await readKit();
  const callCount = spy.mock.calls.length;
  const error = new Error('EIO');

  for (let failingCall = 1; failingCall <= callCount; failingCall++) {
    spy.mockClear().mockImplementation((path) => {
      if (spy.mock.calls.length === failingCall) throw error;
      return openReader(path);
    });
    await expect(readKit()).rejects.toBe(error);
  }
});

describe('zipSource', () => {
  test('yields the decrypted ZIP', async () => {
    const { zipSource } = await openKitBytes(kitBytes);
    expect(await readSource(zipSource)).toEqual(decryptKit(kitBytes, KEY).zipBytes);
  });

  test('fails when the file has changed since it was opened', async () => {
    const changingBytes = Buffer.from(kitBytes);
    const { zipSource } = await openKitBytes(changingBytes);
    changingBytes[500] ^= 1;
    await expect(readSource(zipSource)).rejects.toThrow('corrupt_file');
  });

  test('can be re-encrypted under a new key', async () => {
    const { identity, zipSource } = await openKitBytes(kitBytes);
    const platform = createKitPlatform();
    const zipChunks = zipSource.readChunks();

    await writeKitContainer(platform, { path: KIT_PATH, identity, key: OTHER_KEY, zipChunks });

    const keptKit = await openKit(platform, KIT_PATH, { kitId: null, key: OTHER_KEY });
    expect(await readAllPages(keptKit)).toEqual([Buffer.from('the will')]);
  });
});
