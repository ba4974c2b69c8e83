import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { files } from './files.js';

const FRAME_ID = 'pdf-preview';
/** US Letter landscape at 96 dpi. */
const PAGE_WIDTH_PX = 1056;

const PdfView = ({ path, onError, style }) => {
  const [html, setHtml] = useState(null);
  const [layout, setLayout] = useState(null);

  useEffect(() => {
    files.readText(path).then(setHtml, onError);
  }, [path, onError]);

  const scale = layout ? layout.width / PAGE_WIDTH_PX : 0;
  return (
    <View style={style} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {html !== null && scale > 0 && (
        <iframe
          id={FRAME_ID}
          title='PDF'
          sandbox='allow-same-origin allow-modals'
          srcDoc={html}
          style={{
            position: 'absolute',
            width: PAGE_WIDTH_PX,
            height: layout.height / scale,
            border: 0,
            background: 'white',
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
};

/** Opens the browser's print dialog for the report on screen. */
export const printPreviewedPdf = () => document.getElementById(FRAME_ID).contentWindow.print();

/** The `pdf` service. The "PDF" is the report's HTML, which the browser prints. */
export const pdf = {
  PdfView,
  createPdf: async ({ html, fileName }) => {
    const path = files.getCachePath(fileName);
    await files.writeText(path, html);
    return path;
  },
};
