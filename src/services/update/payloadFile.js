import noop from 'lodash-es/noop.js';
import { parsePayload } from '../../domain/catalog/payload.js';
import { createTimeSlicer } from '../createTimeSlicer.js';

/** The phone's file library encodes text in JavaScript, so one call must stay short. */
const WRITE_SLICE_LENGTH = 32 * 1024;

const getPayloadPath = (files) => files.getCachePath('catalog-update.json');

/** Stores a downloaded payload, so that a failed or interrupted install needs no second download. */
export const writePayloadFile = async (files, payloadText) => {
  const path = getPayloadPath(files);
  await files.writeText(path, '');
  for (let start = 0; start < payloadText.length; start += WRITE_SLICE_LENGTH) {
    await files.appendText(path, payloadText.slice(start, start + WRITE_SLICE_LENGTH));
  }
};

/** Returns the stored payload's catalog, or null if the file is absent, damaged or not `version`. */
export const readPayloadFile = async (files, version) => {
  try {
    const payloadText = await files.readText(getPayloadPath(files));
    return await parsePayload(payloadText, version, createTimeSlicer());
  } catch {
    return null;
  }
};

/** Deletes the stored payload. A failure is ignored: the next download overwrites the file. */
export const deletePayloadFile = (files) => files.deleteFile(getPayloadPath(files)).catch(noop);
