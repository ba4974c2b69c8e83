import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from '../hooks/useTranslation.js';
import IconButton from './IconButton.js';

/** Marks a row's product in `selection`, the result of `useCompareSelection`. */
const CompareCheckbox = ({ product, selection }) => {
  const { t } = useTranslation();
  const isSelected = selection.selectedIds.includes(product.id);
  return (
    <IconButton
      role='checkbox'
      aria-checked={isSelected}
      icon={isSelected ? SquareCheck : Square}
      color={isSelected ? 'action' : 'outline'}
      label={t('compare_select', { name: product.tradeName })}
      onPress={() => selection.toggleProduct(product)}
      testID='CompareCheckbox'
    />
  );
};

export default CompareCheckbox;
