import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import { matchesPest } from '../../../domain/product/uses.js';
import { useTranslation } from '../../../hooks/useTranslation.js';

/** A list of this length is as short as its collapsed form with the toggle. */
const MAX_UNCOLLAPSED_COUNT = 3;

/** The pests of one dose. A long list collapses to `pestId`, or else to its first two. */
const PestList = ({ uses, pestId }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (uses.length === 0) return null;

  const isCollapsible = uses.length > MAX_UNCOLLAPSED_COUNT;
  const collapsedCount = matchesPest(uses[0], pestId) ? 1 : 2;
  const visibleUses = isCollapsible && !isExpanded ? uses.slice(0, collapsedCount) : uses;

  return (
    <View style={styles.list} testID='PestList'>
      {visibleUses.map(({ id, pestName, pestScientificName }) => (
        <View key={id} accessible style={styles.pest}>
          <AppText variant='row' font='bold' style={styles.name}>
            {pestName}
          </AppText>
          {Boolean(pestScientificName) && (
            <AppText font='italic' color='muted' style={styles.name}>
              {pestScientificName}
            </AppText>
          )}
        </View>
      ))}
      {isCollapsible && (
        <Button
          variant='text'
          isCompact
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={
            isExpanded
              ? t('product_show_less')
              : t('product_more_pests', { count: uses.length - collapsedCount })
          }
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
          testID='PestListToggle'
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 2 },
  pest: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  name: { flexShrink: 1 },
  toggle: { justifyContent: 'flex-start', paddingHorizontal: 0 },
});

export default PestList;
