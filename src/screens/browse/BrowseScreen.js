import { useCallback, useMemo, useState } from 'react';
import FilterButton from '../../components/FilterButton.js';
import Screen from '../../components/Screen.js';
import SearchField from '../../components/SearchField.js';
import SegmentBar from '../../components/SegmentBar.js';
import TabHeader from '../../components/TabHeader.js';
import { useEntriesPrefetch } from '../../hooks/browse/useEntries.js';
import { useSearchText } from '../../hooks/search/useSearchText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import EntryList from './EntryList.js';

const SEGMENT_KINDS = ['crop', 'pest', 'ingredient', 'company', 'type'];

/** The catalog's crops, pests, ingredients, companies and types, as alphabetical lists. */
const BrowseScreen = () => {
  const { t } = useTranslation();
  const [kind, setKind] = useState(SEGMENT_KINDS[0]);
  const [text, setText] = useSearchText();
  const prefetchEntries = useEntriesPrefetch();
  const segments = useMemo(
    () => SEGMENT_KINDS.map((value) => ({ value, label: t(`browse_segment_${value}`) })),
    [t],
  );

  const handleKindChange = useCallback(
    (newKind) => {
      setKind(newKind);
      setText('');
    },
    [setText],
  );

  return (
    <Screen testID='BrowseScreen'>
      <TabHeader title={t('tab_browse')}>
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t(`search_in_${kind}`)}
          testID='BrowseSearchInput'
        />
        <FilterButton isBoxed />
      </TabHeader>
      <SegmentBar
        options={segments}
        value={kind}
        onPressIn={prefetchEntries}
        onChange={handleKindChange}
      />
      <EntryList kind={kind} text={text} />
    </Screen>
  );
};

export default BrowseScreen;
