import { encodeDataUri } from './encodeDataUri';

test.each([1, 48_000, 100_001])('%i bytes encode to the same base64 as Buffer', async (byteCount) => {
  const bytes = Uint8Array.from({ length: byteCount }, (_, index) => index * 7);

  expect(await encodeDataUri(bytes)).toBe(`data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`);
});
