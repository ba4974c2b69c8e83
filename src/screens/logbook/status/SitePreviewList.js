import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import { getSiteKey } from '../../../domain/logbook/siteStatus.js';
import { useIsFirstPass } from '../../../hooks/useIsFirstPass.js';
import { useStyles } from '../../../hooks/useTheme.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import SiteCard from './SiteCard.js';

const FIRST_PASS_CARD_COUNT = 2;

/** The first `maxCount` of `sites`, with a link to the full list of `clientId` or of all clients. */
const SitePreviewList = ({ sites, maxCount, clientId, emptyMessage }) => {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const cardCount = useIsFirstPass() ? Math.min(maxCount, FIRST_PASS_CARD_COUNT) : maxCount;
  return (
    <View style={styles.list} testID='SitePreviewList'>
      {sites.length === 0 && <AppText color='muted'>{emptyMessage}</AppText>}
      {sites.slice(0, cardCount).map((site) => (
        <SiteCard
          key={getSiteKey(site)}
          site={site}
          showsClient={!clientId}
          isCompact={!clientId}
        />
      ))}
      {sites.length > maxCount && (
        <Button
          variant='outlined'
          isCompact
          label={t('logbook_show_all_sites', { count: sites.length })}
          onPress={() => navigation.navigate('SiteList', { clientId })}
          testID='ShowAllSitesButton'
        />
      )}
    </View>
  );
};

const createStyles = (theme) => ({
  list: { gap: 12, paddingHorizontal: theme.gutter, paddingVertical: 14 },
});

export default SitePreviewList;
