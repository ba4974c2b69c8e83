import { useCallback, useState } from 'react';
import Share2 from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useShareFile } from '../../hooks/export/useExport.js';
import { useAppContext } from '../../hooks/useAppContext.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Shows and shares the PDF in the param `file`, a result of `createExportFile`. */
const ReportPreviewScreen = ({ route }) => {
  const { file } = route.params;
  const { PdfView } = useAppContext().pdf;
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { mutate: shareFile, isError: hasShareError } = useShareFile();
  const [hasViewError, setHasViewError] = useState(false);
  const handleViewError = useCallback(() => setHasViewError(true), []);

  const footer = (
    <>
      {hasShareError && <Notice kind='error' role='alert' message={t('export_error_share')} />}
      <Button
        label={t('export_share_pdf')}
        icon={Share2}
        onPress={() => shareFile(file)}
        testID='ShareReportButton'
      />
    </>
  );

  return (
    <Screen footer={footer} testID='ReportPreviewScreen'>
      <ScreenHeader title={t('export_preview_title')} />
      {hasViewError ? (
        <EmptyState icon={TriangleAlert} message={t('export_error_preview')} />
      ) : (
        <PdfView path={file.path} onError={handleViewError} style={styles.viewer} />
      )}
    </Screen>
  );
};

const createStyles = (theme) => ({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: theme.colors.divider },
});

export default ReportPreviewScreen;
