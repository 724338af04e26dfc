import { crc32 } from 'node:zlib';

import fc from 'fast-check';

import { updateCrc32 } from './updateCrc32';

test('the checksum of the standard check input is 0xCBF43926', () => {
  expect(updateCrc32(0, new TextEncoder().encode('123456789'))).toBe(0xcbf43926);
});

test('the checksum equals that of zlib wherever the input is split', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 64, size: 'max' }), fc.nat(64), (bytes, splitIndex) => {
      const firstChecksum = updateCrc32(0, bytes.subarray(0, splitIndex));
      expect(updateCrc32(firstChecksum, bytes.subarray(splitIndex))).toBe(crc32(bytes));
    }),
    { seed: 1 },
  );
});
