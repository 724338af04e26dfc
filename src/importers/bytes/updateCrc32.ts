const REVERSED_POLYNOMIAL = 0xedb88320;
const BYTES_PER_WORD = 4;

/** The remainder of each 8-bit value. */
const BYTE_TABLE = Int32Array.from({ length: 2 ** 8 }, (_, value) => {
  let remainder = value;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
    remainder = remainder & 1 ? (remainder >>> 1) ^ REVERSED_POLYNOMIAL : remainder >>> 1;
  }
  return remainder;
});

function shiftByte(remainder: number): number {
  return (remainder >>> 8) ^ (BYTE_TABLE[remainder & 0xff] as number);
}

/** The remainder of each 16-bit value. */
const HALF_WORD_TABLE = Int32Array.from({ length: 2 ** 16 }, (_, value) => shiftByte(shiftByte(value)));

/**
 * Extends `checksum`, which starts at 0, over `bytes`. It reads little-endian 32-bit words, because without a JIT the
 * checksums of zip.js and of the crc-32 package take twice as long, which puts a 1 GB archive over its time budget.
 */
export function updateCrc32(checksum: number, bytes: Uint8Array): number {
  // `Int32Array` requires an aligned offset, which a copy has.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, Math.floor(bytes.length / BYTES_PER_WORD));
  const wordCount = words.length;
  let remainder = ~checksum;
  for (let index = 0; index < wordCount; index += 1) {
    remainder ^= words[index] as number;
    remainder = (remainder >>> 16) ^ (HALF_WORD_TABLE[remainder & 0xffff] as number);
    remainder = (remainder >>> 16) ^ (HALF_WORD_TABLE[remainder & 0xffff] as number);
  }
  for (const byte of bytes.subarray(words.byteLength)) {
    remainder = shiftByte(remainder ^ byte);
  }
  return ~remainder >>> 0;
}
