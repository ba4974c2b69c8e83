import CRC32 from 'crc-32';

/** Creates an incremental CRC-32 of UTF-8 text. `getDigest` returns eight hexadecimal digits. */
export const createChecksum = () => {
  const encoder = new TextEncoder();
  let crc = 0;
  return {
    addText: (text) => {
      crc = CRC32.buf(encoder.encode(text), crc);
    },
    getDigest: () => (crc >>> 0).toString(16).padStart(8, '0'),
  };
};
