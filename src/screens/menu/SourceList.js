import uniq from 'lodash-es/uniq.js';
import DetailField from '../../components/DetailField.js';
import { useTranslation } from '../../hooks/useTranslation.js';

const formatYearRange = (firstDate, lastDate) =>
  uniq([firstDate, lastDate].map((date) => date.slice(0, 4))).join('–');

/** The catalog's sources, with their sizes, dates and credits. */
const SourceList = ({ coverage: { registry, sheets, residueLimits, prohibitions } }) => {
  const { t, formatDate } = useTranslation();

  const describeSource = (key, source) => t(key, { ...source, date: formatDate(source.date) });

  const describeSheets = ({ sourceName, count, firstDate, lastDate }) => {
    const years = firstDate ? formatYearRange(firstDate, lastDate) : t('about_undated');
    return `${sourceName ?? t('not_available')}: ${count} (${years})`;
  };

  return (
    <>
      <DetailField
        label={t('about_registry_label')}
        value={describeSource('about_registry', registry)}
        note={t('about_registry_note')}
      />
      <DetailField label={t('about_sheets_label')} value={sheets.map(describeSheets).join('\n')} />
      <DetailField
        label={t('about_residues_label')}
        value={residueLimits.map((source) => describeSource('about_residues', source)).join('\n')}
        note={t('about_residues_note')}
      />
      <DetailField
        label={t('about_prohibitions_label')}
        value={prohibitions
          .map((source) => describeSource('about_prohibitions', source))
          .join('\n')}
        note={t('about_prohibitions_note')}
      />
      {['groups', 'cas', 'phones', 'design'].map((key) => (
        <DetailField key={key} label={t(`about_${key}_label`)} value={t(`about_${key}`)} />
      ))}
    </>
  );
};

export default SourceList;
