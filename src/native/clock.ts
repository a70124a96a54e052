import { SystemCalls } from '../../modules/system-calls';
import type { Clock } from '../platform/device';

export const clock: Clock = {
  getNow: () => new Date(),
  getElapsedMilliseconds: () => SystemCalls.getElapsedMilliseconds(),
};
