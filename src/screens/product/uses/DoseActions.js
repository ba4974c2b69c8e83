import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import BottomPanel from '../../../components/BottomPanel.js';
import Button from '../../../components/Button.js';
import ListRow from '../../../components/ListRow.js';
import { matchesPest } from '../../../domain/product/uses.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { toUseListParams } from '../related/toUseListParams.js';
import ApplicationButtons from './ApplicationButtons.js';

/**
 * The actions of a dose. Each acts on one use, whose pest ends up in the logbook, so a dose shared
 * by several pests asks for the pest unless `pestId` already selects it.
 */
const DoseActions = ({ product, uses, pestId }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [pendingRoute, setPendingRoute] = useState(null);
  const pestUses = uses.filter((use) => use.pestId);
  const listCandidateUses = (routeName) => (routeName === 'Alternatives' ? pestUses : uses);

  const openRoute = (routeName, use) => {
    setPendingRoute(null);
    if (routeName === 'Alternatives' && !product.hasAllGroups) {
      navigation.navigate('ProductList', toUseListParams(use));
    } else {
      navigation.navigate(routeName, { productId: product.id, useId: use.id });
    }
  };

  const handleNavigate = (routeName) => {
    const [firstUse, ...otherUses] = listCandidateUses(routeName);
    if (otherUses.length === 0 || matchesPest(firstUse, pestId)) openRoute(routeName, firstUse);
    else setPendingRoute(routeName);
  };

  return (
    <>
      <ApplicationButtons onNavigate={handleNavigate} />
      {pestUses.length > 0 && (
        <Button
          variant='text'
          isCompact
          icon={Repeat}
          label={t(product.hasAllGroups ? 'product_alternatives' : 'product_other_products')}
          onPress={() => handleNavigate('Alternatives')}
          testID='AlternativesButton'
        />
      )}
      {pendingRoute && (
        <BottomPanel
          isOpen
          isFullWidth
          title={t('product_choose_pest')}
          onClose={() => setPendingRoute(null)}
        >
          {listCandidateUses(pendingRoute).map((use) => (
            <ListRow
              key={use.id}
              title={use.pestName ?? use.cropName}
              subtitle={use.pestScientificName}
              subtitleFont='italic'
              onPress={() => openRoute(pendingRoute, use)}
              testID='PestOption'
            />
          ))}
        </BottomPanel>
      )}
    </>
  );
};

export default DoseActions;
