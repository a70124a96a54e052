import { File } from 'expo-file-system';

/** Replaces modules/system-calls, on jest-expo's in-memory file system. */
export const SystemCalls = {
  getElapsedMilliseconds: () => performance.now(),
  syncFile: async () => undefined,
  async copyContent(sourceUri: string, targetUri: string) {
    new File(targetUri).write(await new File(sourceUri).bytes());
  },
};
