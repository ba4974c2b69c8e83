import { useNavigation } from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import ScrollBody from '../../components/ScrollBody.js';
import { useFavourite } from '../../hooks/favourites/useFavourites.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The state for an id that is not in the catalog. A withdrawn favourite keeps its name. */
const ProductNotFound = ({ productId }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { data: favourite } = useFavourite(productId);
  return (
    <ScrollBody isFullWidth>
      <EmptyState
        icon={PackageX}
        title={favourite?.tradeName ?? t('product_not_found_title')}
        message={t(favourite ? 'withdrawn_from_catalog' : 'product_not_found_message')}
        testID='ProductNotFound'
      >
        <Button
          label={t('product_go_home')}
          onPress={() => navigation.navigate('HomeTab', { screen: 'Home', pop: true })}
        />
      </EmptyState>
    </ScrollBody>
  );
};

export default ProductNotFound;
