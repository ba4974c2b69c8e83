import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { toRowArrays } from '../src/domain/catalog/payload.js';
import { SourceError } from './read/SourceError.js';
import { replaceTextFile } from './replaceFile.js';

const FILE_NAME = 'release.json';

const releaseSchema = z.object({
  version: z.int().positive(),
  publishedAt: z.iso.datetime(),
  productCount: z.int().positive(),
  contentHash: z.string(),
});

/** Returns the SHA-256 of compiled tables of row objects, in hexadecimal. */
export const computeContentHash = (tables) =>
  createHash('sha256')
    .update(JSON.stringify(toRowArrays(tables)))
    .digest('hex');

/** Returns `{version, publishedAt, productCount, contentHash}` of the sources' last release. */
export const readRelease = (sourcesDirectory) => {
  try {
    const text = fs.readFileSync(path.join(sourcesDirectory, FILE_NAME), 'utf8');
    return releaseSchema.parse(JSON.parse(text));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new SourceError({ fileName: FILE_NAME, reason });
  }
};

/** Replaces the sources' `release.json` atomically. */
export const writeRelease = (sourcesDirectory, release) =>
  replaceTextFile(
    path.join(sourcesDirectory, FILE_NAME),
    `${JSON.stringify(releaseSchema.parse(release), null, 2)}\n`,
  );

/** Throws `SourceError` unless `tables` are the content that `release` published. */
export const assertPublished = (release, tables) => {
  if (computeContentHash(tables) === release.contentHash) return;
  throw new SourceError({
    fileName: FILE_NAME,
    reason: `the sources differ from published version ${release.version}; run "npm run catalog -- publish" first`,
  });
};
