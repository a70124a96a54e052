import { checkAutolinking } from './autolinking';
import { checkBundles, checkServerUrlGuard } from './bundles';
import { checkNativeProjects } from './nativeProjects';

const CHECKS: Record<string, () => void | Promise<void>> = {
  'Autolinking finds both local modules on both platforms': checkAutolinking,
  'AndroidManifest.xml and Info.plist have the expected permissions and settings':
    checkNativeProjects,
  'An export fails without an https server URL': checkServerUrlGuard,
  'The Android and iOS bundles hold no development or test code': checkBundles,
};

async function runChecks(): Promise<void> {
  for (const [description, runCheck] of Object.entries(CHECKS)) {
    try {
      await runCheck();
      console.log(`PASS ${description}`);
    } catch (error) {
      console.error(`FAIL ${description}\n${String(error)}`);
      process.exitCode = 1;
    }
  }
}

void runChecks();
