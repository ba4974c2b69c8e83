import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import countBy from 'lodash-es/countBy.js';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileDown from 'lucide-react-native/icons/file-down';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import FloatingButton from '../../components/FloatingButton.js';
import IconButton from '../../components/IconButton.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import Screen from '../../components/Screen.js';
import ScrollBody from '../../components/ScrollBody.js';
import SearchField from '../../components/SearchField.js';
import SectionStrip from '../../components/SectionStrip.js';
import TabHeader from '../../components/TabHeader.js';
import { filterByText } from '../../domain/logbook/filterByText.js';
import { hasOpenInterval } from '../../domain/logbook/siteStatus.js';
import { useClients } from '../../hooks/logbook/useClients.js';
import { useSiteStatuses } from '../../hooks/logbook/useSites.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import ClientRow from './ClientRow.js';
import FreshDataBoundary from './FreshDataBoundary.js';
import { LIST_PROPS } from './listProps.js';
import SitePreviewList from './status/SitePreviewList.js';

const MIN_CLIENTS_FOR_SEARCH = 6;
const MAX_SITE_COUNT = 2;

/** The first screen of the Logbook tab: the running intervals, then the clients. */
const LogbookScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const clientsQuery = useClients();
  const statusQuery = useSiteStatuses();
  const [query, setQuery] = useState('');
  const clientCount = clientsQuery.data?.length ?? 0;
  const hasSearch = clientCount >= MIN_CLIENTS_FOR_SEARCH || query !== '';

  const addButtonProps = {
    label: t('logbook_client_add'),
    onPress: () => navigation.navigate('ClientForm', {}),
    testID: 'AddClientButton',
  };

  const actions = (
    <>
      {clientCount > 0 && (
        <IconButton
          icon={FileDown}
          label={t('logbook_export')}
          onPress={() => navigation.navigate('Export', {})}
          testID='ExportButton'
        />
      )}
      <IconButton
        icon={DatabaseBackup}
        label={t('logbook_backup')}
        onPress={() => navigation.navigate('Backup')}
        testID='BackupButton'
      />
    </>
  );

  const renderClients = (clients) =>
    clients.length === 0 ? (
      <ScrollBody contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon={NotebookPen}
          title={t('logbook_empty_title')}
          message={t('logbook_empty_message')}
        >
          <Button icon={Plus} {...addButtonProps} />
        </EmptyState>
      </ScrollBody>
    ) : (
      <>
        <QueryBoundary query={statusQuery}>
          {(sites) => <ClientList clients={clients} sites={sites} query={query} />}
        </QueryBoundary>
        <FloatingButton {...addButtonProps} />
      </>
    );

  return (
    <Screen testID='Logbook'>
      <TabHeader title={t('tab_logbook')} actions={actions}>
        {hasSearch && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('logbook_client_search')}
            testID='ClientSearchInput'
          />
        )}
      </TabHeader>
      <FreshDataBoundary queries={[clientsQuery, statusQuery]}>
        <QueryBoundary query={clientsQuery}>{renderClients}</QueryBoundary>
      </FreshDataBoundary>
    </Screen>
  );
};

const ClientList = ({ clients, sites, query }) => {
  const { t } = useTranslation();
  const openSites = sites.filter(hasOpenInterval);
  const openSiteCounts = countBy(openSites, 'clientId');

  const header = (
    <>
      <SectionStrip title={t('logbook_open_intervals')} />
      <SitePreviewList
        sites={openSites}
        maxCount={MAX_SITE_COUNT}
        emptyMessage={t('logbook_no_open_intervals')}
      />
      <SectionStrip title={t('logbook_clients')} />
    </>
  );

  return (
    <FlashList
      {...LIST_PROPS}
      data={filterByText(clients, query, (client) => client.name)}
      renderItem={({ item }) => <ClientRow client={item} openSiteCount={openSiteCounts[item.id]} />}
      ListHeaderComponent={query === '' ? header : null}
      ListEmptyComponent={
        <EmptyState title={t('no_matches')} message={t('search_no_matches_hint')} />
      }
    />
  );
};

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});

export default LogbookScreen;
