import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Pdf from 'react-native-pdf';
import { deleteFile, getCachePath, toFileUrl } from './files.js';

/** US Letter landscape, in points. Only iOS reads `padding`; Android follows the `@page` rule. */
const PAGE_OPTIONS = { width: 792, height: 612, padding: 28, bgColor: '#FFFFFF' };
const FIT_WIDTH_POLICY = 0;

const PdfView = ({ path, onError, style }) => (
  <Pdf
    source={{ uri: toFileUrl(path) }}
    fitPolicy={FIT_WIDTH_POLICY}
    onError={onError}
    style={style}
  />
);

/** The `pdf` service, on react-native-html-to-pdf and react-native-pdf. */
export const pdf = {
  PdfView,
  // The library never receives `fileName`: on Android it would log it and append a random suffix.
  createPdf: async ({ html, fileName }) => {
    const { filePath } = await generatePDF({ html, ...PAGE_OPTIONS });
    const path = getCachePath(fileName);
    await deleteFile(path);
    await moveFile(filePath, path);
    return path;
  },
};
