import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import pickBy from 'lodash-es/pickBy.js';
import { formatEntityName } from '../../domain/search/entityLabels.js';
import { createEntityFilter } from '../../domain/search/productFilter.js';
import { useTranslation } from '../useTranslation.js';

/**
 * Returns stable handlers that close the keyboard and open a screen: `openProduct(product)`, on the
 * crop and pest through which it was found, `openEntity(entity)` and `openScreen(name, params)`.
 */
export const useCatalogNavigation = () => {
  const navigation = useNavigation();
  const translator = useTranslation();
  return useMemo(() => {
    const openScreen = (routeName, params) => {
      Keyboard.dismiss();
      navigation.navigate(routeName, params);
    };
    return {
      openScreen,
      openProduct: ({ id, cropId, pestId }) =>
        openScreen('ProductDetail', pickBy({ productId: id, cropId, pestId })),
      openEntity: (entity) =>
        openScreen('ProductList', {
          title: formatEntityName(translator, entity),
          filter: createEntityFilter(entity),
        }),
    };
  }, [navigation, translator]);
};
