import QueryBoundary from '../../components/QueryBoundary.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import { useProduct } from '../../hooks/product/useProduct.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import CalculatorForm from './CalculatorForm.js';

/** The dose calculator. The params `productId` and `useId` pre-fill it from a label. */
const CalculatorScreen = ({ route }) => {
  const { productId, useId } = route.params ?? {};
  const { t } = useTranslation();
  const productQuery = useProduct(productId);

  if (productQuery.data === undefined) {
    return (
      <Screen>
        <ScreenHeader title={t('calculator_title')} />
        <QueryBoundary query={productQuery}>{() => null}</QueryBoundary>
      </Screen>
    );
  }
  return (
    <CalculatorForm
      key={`${productId}/${useId}`}
      initialProduct={productQuery.data}
      initialUseId={useId}
    />
  );
};

export default CalculatorScreen;
