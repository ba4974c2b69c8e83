import fs from 'node:fs';
import path from 'node:path';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { SourceError } from './SourceError.js';

const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_FILE_BYTES = 100 * BYTES_PER_MEGABYTE;

const DETECTION_OPTIONS = {
  includeEncodings: ['ascii', 'utf-8', 'utf-16', 'windows-1252'],
  maxBytes: MAX_FILE_BYTES,
};

/** Ignores letter case, so that a directory reads the same on Linux as on Windows and macOS. */
const findFilePath = (directory, fileName) => {
  const entryNames = fs.existsSync(directory) ? fs.readdirSync(directory) : [];
  const matchingNames = entryNames.filter((name) => name.toLowerCase() === fileName.toLowerCase());
  if (matchingNames.length === 1) return path.join(directory, matchingNames[0]);
  const reason =
    matchingNames.length === 0
      ? `the file is missing from ${directory}`
      : `${matchingNames.join(' and ')} both exist; keep one`;
  throw new SourceError({ fileName, reason });
};

/**
 * Reads and decodes a source file.
 * @returns {{text: string, isLossyEncoding: boolean}} `isLossyEncoding` is true for an encoding
 *   that cannot represent every character.
 */
export const readSourceFile = (directory, fileName) => {
  const filePath = findFilePath(directory, fileName);
  if (fs.statSync(filePath).size > MAX_FILE_BYTES) {
    const reason = `the file exceeds the limit of ${MAX_FILE_BYTES / BYTES_PER_MEGABYTE} MB`;
    throw new SourceError({ fileName, reason });
  }
  const bytes = fs.readFileSync(filePath);
  const { encoding } = chardet.detect(bytes, DETECTION_OPTIONS);
  if (!encoding) {
    throw new SourceError({ fileName, reason: 'the file is not text; save it as "CSV UTF-8"' });
  }
  return { text: iconv.decode(bytes, encoding), isLossyEncoding: encoding === 'Windows-1252' };
};
