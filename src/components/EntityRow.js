import { memo } from 'react';
import { formatNumber } from '../domain/numbers.js';
import { formatEntityName, getMatchedSynonym } from '../domain/search/entityLabels.js';
import { useTranslation } from '../hooks/useTranslation.js';
import AppText from './AppText.js';
import ListRow from './ListRow.js';

/**
 * The row of a catalog entry such as a crop or a company, with its number of products. `onPress`
 * receives the entity. Other props go to `RowComponent`, which takes those of `ListRow`.
 */
const EntityRow = ({ entity, onPress, RowComponent = ListRow, ...rowProps }) => {
  const translator = useTranslation();
  const { t, formatDate } = translator;
  const { scientificName, description, productCount, prohibitedSince } = entity;
  const name = formatEntityName(translator, entity);
  const synonym = getMatchedSynonym(entity, name);
  return (
    <RowComponent
      title={name}
      subtitle={scientificName ?? description}
      subtitleFont={scientificName ? 'italic' : 'regular'}
      trailingText={productCount && formatNumber(productCount)}
      onPress={() => onPress(entity)}
      testID='EntityRow'
      {...rowProps}
    >
      {synonym && <AppText color='muted'>{t('search_synonym', { synonym })}</AppText>}
      {Boolean(prohibitedSince) && (
        <AppText font='bold' color='error'>
          {t('search_prohibited_since', { date: formatDate(prohibitedSince) })}
        </AppText>
      )}
    </RowComponent>
  );
};

export default memo(EntityRow);
