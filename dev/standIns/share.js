import { getBlob } from './files.js';
import { clickAnchor } from './links.js';
import { printPreviewedPdf } from './pdf.js';

/** The `share` service: a PDF report prints, and any other file downloads. */
export const share = {
  shareFile: async ({ path, mimeType }) => {
    if (mimeType === 'application/pdf') {
      printPreviewedPdf();
    } else {
      const href = URL.createObjectURL(new Blob([getBlob(path)], { type: mimeType }));
      clickAnchor({ href, download: path.split('/').pop() });
    }
    return true;
  },
};
