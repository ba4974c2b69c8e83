import FileText from 'lucide-react-native/icons/file-text';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useClients } from '../../hooks/logbook/useClients.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import ExportForm from './ExportForm.js';

/** Exports one client's entries. The param `clientId` preselects the client. */
const ExportScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const clientsQuery = useClients();

  if (clientsQuery.data?.length > 0) {
    return <ExportForm clients={clientsQuery.data} initialClientId={route.params?.clientId} />;
  }
  return (
    <Screen testID='ExportScreen'>
      <ScreenHeader title={t('export_title')} />
      <QueryBoundary query={clientsQuery}>
        {() => (
          <EmptyState icon={FileText} message={t('export_no_clients')}>
            <Button
              label={t('logbook_entry_add')}
              onPress={() => navigation.navigate('EntryForm', {})}
            />
          </EmptyState>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default ExportScreen;
