import { useState } from 'react';
import { filterByText } from '../domain/logbook/filterByText.js';
import { useClients } from '../hooks/logbook/useClients.js';
import { useTranslation } from '../hooks/useTranslation.js';
import ListSheet from './ListSheet.js';
import OptionRow from './OptionRow.js';

/** A searchable sheet of the logbook's clients. It closes itself before `onSelect(client)`. */
const ClientPickerSheet = ({ isOpen, selectedId, onSelect, onClose }) => {
  const { t } = useTranslation();
  const { data: clients } = useClients();
  const [query, setQuery] = useState('');

  const handleClose = () => {
    setQuery('');
    onClose();
  };

  const handleSelect = (client) => {
    handleClose();
    onSelect(client);
  };

  return (
    <ListSheet
      isOpen={isOpen}
      title={t('logbook_client_choose')}
      query={query}
      onQueryChange={setQuery}
      placeholder={t('logbook_client_search')}
      data={clients && filterByText(clients, query, (client) => client.name)}
      keyExtractor={(client) => client.id}
      renderItem={({ item: client }) => (
        <OptionRow
          title={client.name}
          subtitle={t('logbook_entry_count', { count: client.entryCount })}
          isSelected={client.id === selectedId}
          onPress={() => handleSelect(client)}
          testID='ClientOption'
        />
      )}
      onClose={handleClose}
      testID='ClientPickerSheet'
    />
  );
};

export default ClientPickerSheet;
