import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import { useCatalogNavigation } from '../../hooks/search/useCatalogNavigation.js';
import { useSpellingSuggestion } from '../../hooks/search/useSpellingSuggestion.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** Offers the filter and the likely spelling of `text`. It is short enough to clear the keyboard. */
const NoMatches = ({ text, onSearch }) => {
  const { t } = useTranslation();
  const { openScreen } = useCatalogNavigation();
  const suggestion = useSpellingSuggestion(text);
  return (
    <EmptyState
      title={t('no_matches')}
      message={suggestion ? null : t('search_coverage_hint')}
      testID='NoMatches'
    >
      {Boolean(suggestion) && (
        <Button
          label={t('search_suggestion', { text: suggestion })}
          onPress={() => onSearch(suggestion)}
          testID='SpellingSuggestion'
        />
      )}
      <Button
        variant='outlined'
        icon={SlidersHorizontal}
        label={t('filter_title')}
        onPress={() => openScreen('Filter')}
        testID='FilterLink'
      />
    </EmptyState>
  );
};

export default NoMatches;
