import { useRef, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { showToast } from '../../../components/ToastHost.js';
import { toLocalDate } from '../../../domain/dates.js';
import { AUDIT_TEXT_FIELDS } from '../../../domain/logbook/constants.js';
import { createEntrySchema } from '../../../domain/logbook/formSchemas.js';
import { INTERVAL_FIELDS } from '../../../domain/logbook/intervals.js';
import { useEntryFormValues, useSaveEntry } from '../../../hooks/logbook/useEntries.js';
import { useAppContext } from '../../../hooks/useAppContext.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import FormScreen from '../FormScreen.js';
import RecordBoundary from '../RecordBoundary.js';
import EntryFields from './EntryFields.js';

/** The pickers at the top of the form, which cannot take focus to reveal their error. */
const PICKER_FIELDS = ['clientId', 'date', 'tradeName', 'cropText'];
const COLLAPSED_FIELDS = [...INTERVAL_FIELDS, ...AUDIT_TEXT_FIELDS];

const getTitleKey = ({ entryId, isRepeat }) => {
  if (isRepeat) return 'logbook_entry_repeat';
  return entryId ? 'logbook_entry_edit' : 'logbook_entry_add';
};

/**
 * Adds, edits or repeats an entry. The params are those of `loadEntryFormValues`, plus
 * `newClientId` and `newSite`, which the client and site forms pass back.
 */
const EntryFormScreen = ({ route }) => {
  const { newClientId, newSite, ...params } = route.params ?? {};
  const { t } = useTranslation();
  const valuesQuery = useEntryFormValues(params);
  const title = t(getTitleKey(params));
  return (
    <RecordBoundary query={valuesQuery} title={title}>
      {(initialValues) => (
        <EntryForm
          title={title}
          initialValues={initialValues}
          entryId={params.isRepeat ? undefined : params.entryId}
          newClientId={newClientId}
          newSite={newSite}
        />
      )}
    </RecordBoundary>
  );
};

const EntryForm = ({ title, initialValues, entryId, newClientId, newSite }) => {
  const navigation = useNavigation();
  const { clock } = useAppContext();
  const { t } = useTranslation();
  const { mutateAsync: saveEntry } = useSaveEntry();
  const scrollRef = useRef(null);
  const [isAuditOpen, setIsAuditOpen] = useState(false);
  const form = useForm({
    defaultValues: initialValues,
    shouldFocusError: false,
    resolver: (values, ...rest) =>
      zodResolver(createEntrySchema(values, toLocalDate(clock.now())))(values, ...rest),
  });

  const handleSaved = (savedId) => {
    if (entryId) navigation.goBack();
    else navigation.replace('EntryDetail', { entryId: savedId });
    showToast({ title: t('logbook_entry_saved') });
  };

  const revealErrors = (errors) => {
    const names = Object.keys(errors);
    if (names.some((name) => COLLAPSED_FIELDS.includes(name))) setIsAuditOpen(true);
    if (names.some((name) => PICKER_FIELDS.includes(name))) scrollRef.current.scrollTo({ y: 0 });
    else requestAnimationFrame(() => form.setFocus(names[0]));
  };

  return (
    <FormScreen
      form={form}
      title={title}
      onSave={(columns) => saveEntry({ ...columns, id: entryId })}
      onSaved={handleSaved}
      onInvalid={revealErrors}
      scrollRef={scrollRef}
      testID='EntryForm'
    >
      <EntryFields
        form={form}
        entryId={entryId}
        newClientId={newClientId}
        newSite={newSite}
        isAuditOpen={isAuditOpen}
        onAuditOpenChange={setIsAuditOpen}
      />
    </FormScreen>
  );
};

export default EntryFormScreen;
