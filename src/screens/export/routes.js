import ExportScreen from './ExportScreen.js';
import ReportPreviewScreen from './ReportPreviewScreen.js';

export default {
  Export: { component: ExportScreen, path: 'export', hidesTabBar: true },
  ReportPreview: { component: ReportPreviewScreen, hidesTabBar: true },
};
