import { createTestPhone, restartApp, type TestPhone } from '../phone/testPhone';
import { injectFault, type FaultMode } from './faultInjector';
import { readStoredData } from './storedData';

/** When clean-up itself fails, the next launch repeats it. */
const CLEANUP_CALL = /^(removePath|deleteSecret|getRows .* FROM keystore_entries)/;

/** Does whatever must not be faulted, and returns the operation that must be. */
type PrepareOperation = (phone: TestPhone) => Promise<() => Promise<unknown>>;

async function runWithFault(
  basePhone: TestPhone,
  prepareOperation: PrepareOperation,
  mode: FaultMode,
  faultIndex: number,
) {
  const phone = await restartApp(basePhone);
  const runOperation = await prepareOperation(phone);
  const fault = injectFault(phone, mode, faultIndex);
  const [{ status }] = await Promise.allSettled([runOperation()]);
  fault.isArmed = false;

  const needsRestart = mode === 'kill' || CLEANUP_CALL.test(fault.failedCall);
  const finalPhone = needsRestart
    ? await createTestPhone({ disk: fault.diskAtKill ?? phone.readDisk() })
    : phone;
  return { ...fault, ...(await readStoredData(finalPhone)), hasSucceeded: status === 'fulfilled' };
}

/**
 * Fails each storage call of an operation in turn, on copies of `basePhone`, once as an error and
 * once as a kill. Expects the old or the new data each time, and nothing stray.
 */
export async function expectAtomic(basePhone: TestPhone, prepareOperation: PrepareOperation) {
  const { data: oldData } = await readStoredData(await restartApp(basePhone));
  const { data: newData, callCount } = await runWithFault(
    basePhone,
    prepareOperation,
    'error',
    Infinity,
  );
  expect(newData).not.toEqual(oldData);

  for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
    for (const mode of ['error', 'kill'] as const) {
      const { data, strayNames, failedCall, hasSucceeded } = await runWithFault(
        basePhone,
        prepareOperation,
        mode,
        faultIndex,
      );
      // After an error, the data must also agree with what the user was told.
      const isNewExpected =
        mode === 'error' ? hasSucceeded : JSON.stringify(data) === JSON.stringify(newData);
      expect({ mode, failedCall, data, strayNames }).toEqual({
        mode,
        failedCall,
        data: isNewExpected ? newData : oldData,
        strayNames: [],
      });
    }
  }
}
