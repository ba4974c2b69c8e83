import { memo } from 'react';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useCatalogNavigation } from '../hooks/search/useCatalogNavigation.js';
import { useTranslation } from '../hooks/useTranslation.js';
import IconButton from './IconButton.js';

/** An icon button that opens the advanced filter. Props go to `IconButton`. */
const FilterButton = (buttonProps) => {
  const { t } = useTranslation();
  const { openScreen } = useCatalogNavigation();
  return (
    <IconButton
      icon={SlidersHorizontal}
      label={t('filter_title')}
      onPress={() => openScreen('Filter')}
      testID='FilterButton'
      {...buttonProps}
    />
  );
};

export default memo(FilterButton);
