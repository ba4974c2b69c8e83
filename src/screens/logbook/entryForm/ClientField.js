import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import ClientPickerSheet from '../../../components/ClientPickerSheet.js';
import QueryErrorNotice from '../../../components/QueryErrorNotice.js';
import SelectField from '../../../components/SelectField.js';
import { getClientChanges } from '../../../domain/logbook/formChanges.js';
import { useClients } from '../../../hooks/logbook/useClients.js';
import { useFormField } from '../../../hooks/useFormField.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { applyChanges } from './applyChanges.js';
import FieldWithAddButton from './FieldWithAddButton.js';

const selectClient = (form, clientId) =>
  applyChanges(form, getClientChanges(form.getValues(), clientId));

/** Picks or adds the entry's client. `newClientId` is one that was just added. */
const ClientField = ({ form, newClientId }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const clientsQuery = useClients();
  const clients = clientsQuery.data;
  const { value: clientId, error } = useFormField(form.control, 'clientId');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasNoClients = clients?.length === 0;

  useEffect(() => {
    if (newClientId) selectClient(form, newClientId);
  }, [form, newClientId]);

  if (clientsQuery.isError) {
    return <QueryErrorNotice query={clientsQuery} message={t('logbook_clients_load_error')} />;
  }

  const openClientForm = () => navigation.navigate('ClientForm', { isForEntry: true });

  return (
    <FieldWithAddButton
      label={t('logbook_client_new')}
      onPress={openClientForm}
      testID='NewClientButton'
    >
      <SelectField
        label={t('logbook_client')}
        isRequired
        error={error}
        valueText={clients?.find(({ id }) => id === clientId)?.name}
        placeholder={t(hasNoClients ? 'logbook_client_add' : 'logbook_client_choose')}
        onPress={hasNoClients ? openClientForm : () => setIsPickerOpen(true)}
        testID='ClientField'
      />
      <ClientPickerSheet
        isOpen={isPickerOpen}
        selectedId={clientId}
        onSelect={(client) => selectClient(form, client.id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </FieldWithAddButton>
  );
};

export default ClientField;
