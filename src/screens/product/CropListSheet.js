import { useState } from 'react';
import Sheet from '../../components/Sheet.js';
import SheetList from '../../components/SheetList.js';
import { useMatchingCrops } from '../../hooks/product/useMatchingCrops.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** A searchable sheet over a product's own `crops`. Mounted while open. */
const CropListSheet = ({ title, onClose, testID, ...listProps }) => (
  <Sheet isOpen title={title} onClose={onClose} testID={testID}>
    <CropList {...listProps} />
  </Sheet>
);

const CropList = ({ crops, ...listProps }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingCrops = useMatchingCrops(crops, query);
  return (
    <SheetList
      query={query}
      onQueryChange={setQuery}
      placeholder={t('product_crop_search')}
      data={matchingCrops}
      {...listProps}
    />
  );
};

export default CropListSheet;
