import { createContents, createDocument } from '../../../test/kit/sampleKit';
import { isWithinKitLimits } from '../limits';

// manifest.json and README.txt are two of the 60,000 entries.
test.each([
  { pageCount: 1, sizeBytes: 52_428_800, expected: true },
  { pageCount: 1, sizeBytes: 52_428_801, expected: false },
  { pageCount: 40, sizeBytes: 49_999_000, expected: true },
  { pageCount: 40, sizeBytes: 50_000_000, expected: false },
  { pageCount: 59_998, sizeBytes: 1, expected: true },
  { pageCount: 59_999, sizeBytes: 1, expected: false },
])(
  'isWithinKitLimits is $expected for $pageCount × $sizeBytes bytes',
  ({ pageCount, sizeBytes, expected }) => {
    const pages = Array(pageCount).fill({ mimeType: 'image/png', sizeBytes });
    expect(isWithinKitLimits(createContents([createDocument({ pages })]))).toBe(expected);
  },
);
