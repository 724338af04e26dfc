export const CHECKSUM_LENGTH = 8;

/** A 32-bit polynomial hash in hexadecimal. Not cryptographically secure. */
export function computeChecksum(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) >>> 0;
  }
  return hash.toString(16).padStart(CHECKSUM_LENGTH, '0');
}
