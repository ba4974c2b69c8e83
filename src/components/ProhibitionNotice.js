import { getLocalizedName } from '../domain/search/entityLabels.js';
import { useTranslation } from '../hooks/useTranslation.js';
import Notice from './Notice.js';

/** Says that `ingredient` is prohibited, and since when. */
const ProhibitionNotice = ({ ingredient, style }) => {
  const { t, language, formatDate } = useTranslation();
  return (
    <Notice
      kind='error'
      title={getLocalizedName(ingredient, language)}
      message={t('search_prohibited_since', { date: formatDate(ingredient.prohibitedSince) })}
      style={style}
      testID='ProhibitionNotice'
    />
  );
};

export default ProhibitionNotice;
