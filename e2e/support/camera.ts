import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';

import { chromium, type TestInfo } from '@playwright/test';

/** Launches a browser whose camera shows a picture of the first page of `pdfBytes`. */
export async function launchBrowserWithCamera(pdfBytes: Uint8Array, testInfo: TestInfo) {
  const videoPath = testInfo.outputPath('camera.mjpeg');
  const jpegOptions = ['-jpeg', '-singlefile', '-scale-to-x', '960', '-scale-to-y', '1358'];
  await writeFile(videoPath, execFileSync('pdftoppm', [...jpegOptions, '-'], { input: pdfBytes }));

  const { launchOptions } = testInfo.project.use;
  return chromium.launch({
    ...launchOptions,
    args: [...launchOptions.args, `--use-file-for-fake-video-capture=${videoPath}`],
  });
}
