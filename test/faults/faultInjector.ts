import type { DiskImage, TestPhone } from '../phone/testPhone';

export type FaultMode = 'error' | 'kill';

const ASYNC_METHODS = /^(syncFile|.*Secret|runScript|runStatement|getRows)$/;

/**
 * Fails the call numbered `faultIndex` among the phone's file, keystore and database calls.
 * A kill also fails every later call, and captures the disk with each unsynced file cut short.
 */
export function injectFault(phone: TestPhone, mode: FaultMode, faultIndex: number) {
  const fault = {
    callCount: 0,
    failedCall: null as string | null,
    diskAtKill: null as DiskImage | null,
    isArmed: true,
  };
  const unsyncedPaths = new Set<string>();

  function captureDisk() {
    const disk = phone.readDisk();
    for (const [path, bytes] of disk.files) {
      if (unsyncedPaths.has(path)) disk.files.set(path, bytes.slice(0, bytes.length / 2));
    }
    return disk;
  }

  function countCall(methodName: string, firstArgument: unknown) {
    if (!fault.isArmed) return { shouldFail: false };
    if (fault.callCount++ !== faultIndex) return { shouldFail: fault.diskAtKill !== null };
    fault.failedCall = `${methodName} ${typeof firstArgument === 'string' ? firstArgument : ''}`;
    if (mode === 'kill') fault.diskAtKill = captureDisk();
    return { shouldFail: true };
  }

  function interceptMethods(target: object) {
    for (const [name, method] of Object.entries(target)) {
      if (typeof method !== 'function') continue;
      target[name] = (...args) => {
        if (countCall(name, args[0]).shouldFail) {
          const error = new Error(`Injected fault: method=${name} faultIndex=${faultIndex}`);
          if (ASYNC_METHODS.test(name)) return Promise.reject(error);
          throw error;
        }
        if (name === 'createWriter') unsyncedPaths.add(args[0]);
        if (name === 'syncFile') unsyncedPaths.delete(args[0]);
        const result = method(...args);
        return name === 'createWriter' || name === 'openReader' ? interceptMethods(result) : result;
      };
    }
    return target;
  }

  [phone.files, phone.platform.keyStore, phone.connection].forEach(interceptMethods);
  return fault;
}
