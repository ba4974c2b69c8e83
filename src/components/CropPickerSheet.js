import { useCallback, useState } from 'react';
import { toSearchKey } from '../domain/text.js';
import { useEntries } from '../hooks/browse/useEntries.js';
import { useTranslation } from '../hooks/useTranslation.js';
import EntityRow from './EntityRow.js';
import PickerList from './PickerList.js';
import Sheet from './Sheet.js';

/**
 * A sheet that lists and searches the catalog's crops. A choice calls `onSelect({id, name, nameEn})`,
 * or `onSelectText(typedName)` for a name that the catalog lacks, and then `onClose()`.
 */
const CropPickerSheet = ({ isOpen, title, onClose, ...listProps }) => (
  <Sheet isOpen={isOpen} title={title} onClose={onClose} testID='CropPickerSheet'>
    <CropList onClose={onClose} {...listProps} />
  </Sheet>
);

const CropList = ({ onSelect, onSelectText, onClose }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const pagedCrops = useEntries('crop', query);
  const queryKey = toSearchKey(query);
  const isCatalogName = pagedCrops.query.data?.some(({ name, nameEn }) =>
    [name, nameEn ?? name].map(toSearchKey).includes(queryKey),
  );

  const renderCrop = useCallback(
    ({ item: crop }) => (
      <EntityRow
        entity={crop}
        trailingText={null}
        trailing={null}
        onPress={() => {
          onSelect(crop);
          onClose();
        }}
        testID='CropRow'
      />
    ),
    [onSelect, onClose],
  );

  return (
    <PickerList
      query={query}
      onQueryChange={setQuery}
      placeholder={t('search_in_crop')}
      pagedItems={pagedCrops}
      renderItem={renderCrop}
      onSelectText={isCatalogName ? undefined : onSelectText}
      onClose={onClose}
    />
  );
};

export default CropPickerSheet;
