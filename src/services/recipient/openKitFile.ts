import { KitError, type KitFailure } from '../../kit/errors';
import { openKit } from '../../kit/openKit';
import type { Platform } from '../../platform';
import { StorageFullError } from '../../platform/storage';
import type { PickedFile } from '../../platform/transfer';
import { useOpenedKitStore, type KitOrigin } from '../../store/openedKitStore';
import { getSession } from '../../store/sessionStore';
import { throwIfAborted } from '../../utils/scheduling';
import { assertFreeSpace, discardPaths, getFileSize } from '../../utils/streams';
import { recordKitTest } from '../familyKit/handOver';
import { getCurrentCard } from './enterCard';

/** Outside the temporary directory, which the system may empty while a kit is open. */
export const OPENED_KITS_DIRECTORY = 'opened-kits';

const { getInitialState, getState, setState } = useOpenedKitStore;

function toKitFailure(error: unknown): KitFailure {
  if (error instanceof KitError) return error.failure;
  if (error instanceof StorageFullError)
    return { code: 'insufficient_storage', missingBytes: error.missingBytes };
  return { code: 'read_failed' };
}

/** Stops any work on the current file and deletes its copy. The card stays entered. */
export function releaseKitFile({ files }: Platform): void {
  const { abortController, filePath, origin } = getState();
  abortController?.abort();
  if (filePath !== null && origin.kind !== 'kept') discardPaths(files, [filePath]);
  setState({ filePath: null, opening: { status: 'idle' }, abortController: null });
}

/** Clears the card and the kit from the store, and leaves nothing on disk except a kept kit. */
export function closeKit(platform: Platform): void {
  releaseKitFile(platform);
  setState(getInitialState());
}

export function startOpeningKit(platform: Platform, origin: KitOrigin): void {
  closeKit(platform);
  setState({ origin });
}

/** Drops the decrypted state of a kit that locks with the app. `verifyKitFile` reopens it. */
export function suspendProtectedKit(): void {
  const { abortController, opening, origin } = getState();
  if (origin.kind === 'recipient') return;
  setState({ typedKeyText: '' });
  if (opening.status !== 'verifying' && opening.status !== 'open') return;
  abortController?.abort();
  setState({ opening: { status: 'idle' }, abortController: null });
}

/** Opens the file that is waiting in the store, if there is one and the lock allows it. */
export async function verifyKitFile(platform: Platform): Promise<void> {
  const { filePath, opening, origin } = getState();
  const isLocked = origin.kind !== 'recipient' && !getSession();
  if (filePath === null || opening.status !== 'idle' || isLocked) return;

  const abortController = new AbortController();
  const { signal } = abortController;
  setState({ abortController, opening: { status: 'verifying', fraction: 0 } });
  try {
    const kit = await openKit(platform, filePath, getCurrentCard(platform.crypto), {
      signal,
      onProgress(fraction) {
        if (!signal.aborted) setState({ opening: { status: 'verifying', fraction } });
      },
    });
    const isLatestOwnKit =
      origin.kind === 'test' && (await recordKitTest(platform, kit.identity.kitId));
    throwIfAborted(signal);
    setState({
      opening: { status: 'open', kit, isLatestOwnKit },
      isGuideOpen: true,
      typedKeyText: '',
    });
  } catch (error) {
    if (signal.aborted) return;
    releaseKitFile(platform);
    setState({ opening: { status: 'failed', failure: toKitFailure(error) } });
  }
}

async function copyPickedFile(
  { files, pickers }: Platform,
  file: PickedFile,
  path: string,
): Promise<void> {
  const expectedBytes = file.sizeBytes ?? 0;
  try {
    assertFreeSpace(files, expectedBytes);
    await pickers.importFile(file, path);
  } finally {
    pickers.discardFile(file);
  }
  const copiedBytes = getFileSize(files, path);
  if (copiedBytes < expectedBytes)
    throw new Error(`Expected a copy of ${expectedBytes} bytes, got ${copiedBytes}`);
}

/** Lets the user pick a file and opens it with the entered card. The result is in the store. */
export async function pickAndOpenKitFile(platform: Platform): Promise<void> {
  const [file] = await platform.pickers.pickFiles({ allowsMultiple: false });
  if (!file) return;

  releaseKitFile(platform);
  const abortController = new AbortController();
  const filePath = `${OPENED_KITS_DIRECTORY}/${platform.crypto.createUuid()}`;
  setState({ abortController, opening: { status: 'copying' } });
  try {
    await copyPickedFile(platform, file, filePath);
    throwIfAborted(abortController.signal);
  } catch (error) {
    discardPaths(platform.files, [filePath]);
    if (!abortController.signal.aborted)
      setState({ opening: { status: 'failed', failure: toKitFailure(error) } });
    return;
  }
  setState({ filePath, opening: { status: 'idle' } });
  await verifyKitFile(platform);
}
