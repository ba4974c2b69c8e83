import { memo } from 'react';
import SecondPass from '../../../components/SecondPass.js';
import TextField from '../../../components/TextField.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import AmountFields from './AmountFields.js';
import AuditSection from './AuditSection.js';
import ClientField from './ClientField.js';
import EntryDateField from './EntryDateField.js';
import ProductFields from './ProductFields.js';
import SiteField from './SiteField.js';

/** The fields of the entry form. Each subscribes to its own values in `form`. */
const EntryFields = ({ form, entryId, newClientId, newSite, isAuditOpen, onAuditOpenChange }) => {
  const { control } = form;
  const { t } = useTranslation();
  return (
    <>
      <ClientField form={form} newClientId={newClientId} />
      <SiteField form={form} newSite={newSite} />
      <EntryDateField control={control} />
      <ProductFields form={form} entryId={entryId} />
      <AmountFields form={form} isStored={Boolean(entryId)} />
      <SecondPass>
        <TextField
          control={control}
          name='method'
          label={t('logbook_field_method')}
          multiline
          testID='MethodInput'
        />
        <TextField
          control={control}
          name='applicator'
          label={t('logbook_field_applicator')}
          autoCapitalize='words'
          testID='ApplicatorInput'
        />
        <AuditSection
          control={control}
          isOpen={isAuditOpen}
          onToggle={() => onAuditOpenChange(!isAuditOpen)}
        />
        <TextField
          control={control}
          name='notes'
          label={t('logbook_notes')}
          multiline
          testID='NotesInput'
        />
      </SecondPass>
    </>
  );
};

export default memo(EntryFields);
