import { Platform } from 'react-native';

/** Declares tests that exist only under the preset of `platformName`. */
export function describeOn(platformName: 'ios' | 'android', declareTests: () => void) {
  if (Platform.OS === platformName) describe(`on ${platformName}`, declareTests);
}

export function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}
