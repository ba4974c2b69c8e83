import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import SecondPass from '../../../components/SecondPass.js';
import { formatSheetDate, joinParts } from '../../../domain/product/formatProduct.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import DoseActions from './DoseActions.js';
import IntervalTiles from './IntervalTiles.js';
import PestList from './PestList.js';

/** One dose of a crop, with its conditions and intervals. `uses` differ only in their pest. */
const DoseCard = ({ product, uses, pestId }) => {
  const translator = useTranslation();
  const { t } = translator;
  const [use] = uses;
  return (
    <Card testID='DoseCard'>
      <PestList uses={uses.filter(({ pestName }) => pestName)} pestId={pestId} />
      <View accessible>
        <AppText variant='display' testID='DoseText'>
          {use.doseText ?? t('see_label')}
        </AppText>
        <AppText variant='label' color='muted'>
          {joinParts([use.cropName, formatSheetDate(translator, product)])}
        </AppText>
      </View>
      <Direction label={t('product_timing')} value={use.timing ?? t('see_label')} />
      <Direction label={t('product_method')} value={use.method ?? t('see_label')} />
      <IntervalTiles product={product} use={use} />
      <SecondPass>
        <DoseActions product={product} uses={uses} pestId={pestId} />
      </SecondPass>
    </Card>
  );
};

const Direction = ({ label, value }) => (
  <AppText variant='paragraph'>
    <AppText variant='paragraph' font='bold'>
      {`${label}: `}
    </AppText>
    {value}
  </AppText>
);

export default memo(DoseCard);
