import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash-es/isEqual.js';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import Touchable from '../../../components/Touchable.js';
import { formatSiteSubtitle } from '../../../domain/logbook/formatSite.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import SiteStatus from './SiteStatus.js';

/** A site's name, which opens the site, above its status. */
const SiteCard = ({ site, showsClient = false, isCompact = false, style }) => {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { clientId, siteId } = site;
  const subtitle = formatSiteSubtitle(showsClient ? site : { areaHa: site.areaHa });
  return (
    <Card style={[styles.card, style]} testID='SiteCard'>
      <Touchable
        onPress={() => navigation.navigate('SiteDetail', { clientId, siteId })}
        style={styles.header}
        testID='SiteCardHeader'
      >
        <View style={styles.titles}>
          <AppText variant='row' font='bold' style={styles.title}>
            {site.name ?? t('logbook_no_site')}
          </AppText>
          {Boolean(subtitle) && (
            <AppText color='muted' style={styles.title}>
              {subtitle}
            </AppText>
          )}
        </View>
        <Icon icon={ChevronRight} color='outline' size={20} />
      </Touchable>
      <SiteStatus site={site} maxProductCount={isCompact ? 1 : 2} isCompact={isCompact} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  header: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    marginBottom: -10,
  },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  title: { flexShrink: 1 },
});

// Each save and each minute rebuilds every status object, so sites are compared by value.
export default memo(SiteCard, isEqual);
