import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import QueryErrorNotice from '../../../components/QueryErrorNotice.js';
import { useSameRegistrationSheets } from '../../../hooks/product/useRelatedProducts.js';
import { useTranslation } from '../../../hooks/useTranslation.js';

/** Links to the other names under the registration of `productId` that have a use table. */
const SameRegistrationLinks = ({ productId }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const query = useSameRegistrationSheets(productId);
  if (query.isError) {
    return <QueryErrorNotice query={query} message={t('product_same_registration_load_error')} />;
  }
  const sheetProducts = query.data ?? [];
  if (sheetProducts.length === 0) return null;
  return (
    <>
      <AppText>{t('product_same_registration', { count: sheetProducts.length })}</AppText>
      {sheetProducts.map(({ id, tradeName }) => (
        <Button
          key={id}
          variant='outlined'
          isCompact
          icon={FileText}
          label={tradeName}
          onPress={() => navigation.push('ProductDetail', { productId: id })}
          testID='SameRegistrationLink'
        />
      ))}
    </>
  );
};

export default SameRegistrationLinks;
