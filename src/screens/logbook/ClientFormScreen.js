import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import ChipGroup from '../../components/ChipGroup.js';
import TextField from '../../components/TextField.js';
import { CLIENT_KINDS } from '../../domain/logbook/constants.js';
import { clientFormSchema } from '../../domain/logbook/formSchemas.js';
import { useSaveClient } from '../../hooks/logbook/useClients.js';
import { useFormField } from '../../hooks/useFormField.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { CLIENT_KIND_ICONS } from './clientKindIcons.js';
import FormScreen from './FormScreen.js';

/** Adds a client, or edits `client`. With `isForEntry`, the entry form below selects the new one. */
const ClientFormScreen = ({ navigation, route }) => {
  const { client, isForEntry } = route.params;
  const { t } = useTranslation();
  const { mutateAsync: saveClient } = useSaveClient();
  const form = useForm({
    resolver: zodResolver(clientFormSchema),
    defaultValues: {
      name: client?.name ?? '',
      kind: client?.kind ?? 'client',
      notes: client?.notes ?? '',
    },
  });
  const { value: kind, onChange: setKind } = useFormField(form.control, 'kind');
  const kindOptions = CLIENT_KINDS.map((value) => ({
    value,
    label: t(`logbook_client_kind_${value}`),
    icon: CLIENT_KIND_ICONS[value],
  }));

  const handleSaved = (clientId) => {
    if (client) navigation.goBack();
    else if (isForEntry) navigation.popTo('EntryForm', { newClientId: clientId }, { merge: true });
    else navigation.replace('ClientDetail', { clientId });
  };

  return (
    <FormScreen
      form={form}
      title={t(client ? 'logbook_client_edit' : 'logbook_client_new')}
      onSave={(values) => saveClient({ ...values, id: client?.id })}
      onSaved={handleSaved}
      testID='ClientForm'
    >
      <TextField
        control={form.control}
        name='name'
        label={t('name')}
        hint={t('logbook_client_name_hint')}
        isRequired
        autoFocus={!client}
        autoCapitalize='words'
        testID='NameInput'
      />
      <ChipGroup
        label={t('logbook_client_kind')}
        options={kindOptions}
        value={kind}
        onChange={setKind}
      />
      <TextField
        control={form.control}
        name='notes'
        label={t('logbook_notes')}
        multiline
        testID='NotesInput'
      />
    </FormScreen>
  );
};

export default ClientFormScreen;
