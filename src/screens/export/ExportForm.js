import { useState } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Button from '../../components/Button.js';
import ClientPickerSheet from '../../components/ClientPickerSheet.js';
import OptionRow from '../../components/OptionRow.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import SectionStrip from '../../components/SectionStrip.js';
import SelectField from '../../components/SelectField.js';
import { findExportProblem } from '../../domain/export/exportFile.js';
import { useCreateExportFile, useExportCount, useShareFile } from '../../hooks/export/useExport.js';
import { useExportRange } from '../../hooks/export/useExportRange.js';
import { useStyles } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import DateRangeFields from './DateRangeFields.js';
import ExportSummary from './ExportSummary.js';

const FORMAT_ICONS = { pdf: FileText, csv: FileSpreadsheet };

/** The choice of client, date range and format. A CSV is shared at once; a PDF is previewed. */
const ExportForm = ({ clients, initialClientId }) => {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const [selectedClientId, setSelectedClientId] = useState(initialClientId);
  const [format, setFormat] = useState('pdf');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const client =
    clients.length === 1 ? clients[0] : clients.find(({ id }) => id === selectedClientId);
  const rangeState = useExportRange(client?.id);
  const filter = { clientId: client?.id, ...rangeState.range };
  const { data: entryCount } = useExportCount(filter);
  const fileMutation = useCreateExportFile();
  const shareMutation = useShareFile();
  const problem = findExportProblem({ ...filter, format, entryCount });

  const openFile = (file) => {
    if (format === 'pdf') navigation.navigate('ReportPreview', { file });
    else shareMutation.mutate(file);
  };

  const handleExport = () => {
    if (!client) {
      setIsPickerOpen(true);
      return;
    }
    shareMutation.reset();
    fileMutation.mutate({ ...filter, format }, { onSuccess: openFile });
  };

  const getErrorKey = () => {
    if (fileMutation.isError) return 'export_error_write';
    return shareMutation.isError ? 'export_error_share' : null;
  };

  const footer = (
    <>
      <View aria-live='polite' testID='ExportSummary'>
        <ExportSummary problem={problem} errorKey={getErrorKey()} entryCount={entryCount} />
      </View>
      <Button
        label={t(`export_action_${format}`)}
        icon={format === 'pdf' ? Eye : Share2}
        isBusy={fileMutation.isPending}
        disabled={Boolean(problem)}
        onPress={handleExport}
        testID='CreateExportButton'
      />
    </>
  );

  return (
    <Screen footer={footer} testID='ExportScreen'>
      <ScreenHeader title={t('export_title')} />
      <ScrollBody>
        <SelectField
          label={t('logbook_client')}
          placeholder={t('logbook_client_choose')}
          valueText={client?.name}
          isRequired
          onPress={() => setIsPickerOpen(true)}
          testID='ExportClientField'
        />
        <DateRangeFields {...rangeState} />
        <View style={styles.formats}>
          <SectionStrip title={t('export_format')} />
          <View role='radiogroup' aria-label={t('export_format')}>
            {Object.entries(FORMAT_ICONS).map(([value, icon]) => (
              <OptionRow
                key={value}
                icon={icon}
                title={t(`export_format_${value}`)}
                subtitle={t(`export_format_${value}_hint`)}
                isSelected={value === format}
                onPress={() => setFormat(value)}
              />
            ))}
          </View>
        </View>
      </ScrollBody>
      <ClientPickerSheet
        isOpen={isPickerOpen}
        selectedId={client?.id}
        onSelect={({ id }) => setSelectedClientId(id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
};

const createStyles = (theme) => ({
  formats: { marginHorizontal: -theme.gutter, marginTop: 4 },
});

export default ExportForm;
