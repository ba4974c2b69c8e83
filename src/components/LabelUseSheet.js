import { useCallback, useMemo, useState } from 'react';
import { filterByText } from '../domain/logbook/filterByText.js';
import { formatUseName } from '../domain/product/formatProduct.js';
import { sortByCropName } from '../domain/product/localizeProduct.js';
import { useTranslation } from '../hooks/useTranslation.js';
import AppText from './AppText.js';
import OptionRow from './OptionRow.js';
import Sheet from './Sheet.js';
import SheetList from './SheetList.js';

const getSearchText = (use) =>
  [use.cropName, use.cropNameEn, use.pestName, use.pestScientificName].join(' ');

/** A searchable sheet of a product's `uses`. It closes itself before `onSelect(use)`. */
const LabelUseSheet = ({ isOpen, uses, selectedId, onSelect, onClose }) => {
  const { t } = useTranslation();

  const handleSelect = (use) => {
    onClose();
    onSelect(use);
  };

  return (
    <Sheet isOpen={isOpen} title={t('dose_label_uses')} onClose={onClose} testID='LabelUseSheet'>
      <UseList uses={uses} selectedId={selectedId} onSelect={handleSelect} />
    </Sheet>
  );
};

const UseList = ({ uses, selectedId, onSelect }) => {
  const { t, language } = useTranslation();
  const [query, setQuery] = useState('');
  const sortedUses = useMemo(() => sortByCropName(uses, language), [uses, language]);
  const matchingUses = useMemo(
    () => filterByText(sortedUses, query, getSearchText),
    [sortedUses, query],
  );

  const renderUse = useCallback(
    ({ item: use }) => (
      <OptionRow
        title={formatUseName(use, language)}
        subtitle={use.pestScientificName}
        subtitleFont='italic'
        isSelected={use.id === selectedId}
        onPress={() => onSelect(use)}
        testID='UseOption'
      >
        <AppText font='bold'>{use.doseText ?? t('see_label')}</AppText>
        {use.timing && <AppText color='muted'>{use.timing}</AppText>}
        {use.method && <AppText color='muted'>{use.method}</AppText>}
      </OptionRow>
    ),
    [t, language, selectedId, onSelect],
  );

  return (
    <SheetList
      placeholder={t('dose_label_uses_search')}
      query={query}
      onQueryChange={setQuery}
      data={matchingUses}
      renderItem={renderUse}
    />
  );
};

export default LabelUseSheet;
