import { useCallback, useMemo, useState } from 'react';
import { filterByText } from '../domain/logbook/filterByText.js';
import { useClients } from '../hooks/logbook/useClients.js';
import { useTranslation } from '../hooks/useTranslation.js';
import OptionRow from './OptionRow.js';
import Sheet from './Sheet.js';
import SheetList from './SheetList.js';

/** A searchable sheet of the logbook's clients. It closes itself before `onSelect(client)`. */
const ClientPickerSheet = ({ isOpen, selectedId, onSelect, onClose }) => {
  const { t } = useTranslation();

  const handleSelect = (client) => {
    onClose();
    onSelect(client);
  };

  return (
    <Sheet
      isOpen={isOpen}
      title={t('logbook_client_choose')}
      onClose={onClose}
      testID='ClientPickerSheet'
    >
      <ClientList selectedId={selectedId} onSelect={handleSelect} />
    </Sheet>
  );
};

const ClientList = ({ selectedId, onSelect }) => {
  const { t } = useTranslation();
  const { data: clients } = useClients();
  const [query, setQuery] = useState('');
  const matchingClients = useMemo(
    () => clients && filterByText(clients, query, (client) => client.name),
    [clients, query],
  );

  const renderClient = useCallback(
    ({ item: client }) => (
      <OptionRow
        title={client.name}
        subtitle={t('logbook_entry_count', { count: client.entryCount })}
        isSelected={client.id === selectedId}
        onPress={() => onSelect(client)}
        testID='ClientOption'
      />
    ),
    [t, selectedId, onSelect],
  );

  return (
    <SheetList
      query={query}
      onQueryChange={setQuery}
      placeholder={t('logbook_client_search')}
      data={matchingClients}
      renderItem={renderClient}
    />
  );
};

export default ClientPickerSheet;
