import { useState } from 'react';
import ListSheet from '../../components/ListSheet.js';
import { useMatchingCrops } from '../../hooks/product/useMatchingCrops.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** A searchable sheet over a product's own `crops`. Mounted while open. */
const CropListSheet = ({ crops, ...sheetProps }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingCrops = useMatchingCrops(crops, query);
  return (
    <ListSheet
      isOpen
      query={query}
      onQueryChange={setQuery}
      placeholder={t('product_crop_search')}
      data={matchingCrops}
      keyExtractor={({ id }) => id}
      {...sheetProps}
    />
  );
};

export default CropListSheet;
