import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ButtonRow from '../../components/ButtonRow.js';
import QueryBoundary from '../../components/QueryBoundary.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import SecondPass from '../../components/SecondPass.js';
import { formatCropName } from '../../domain/logbook/formatCropName.js';
import { joinParts } from '../../domain/product/formatProduct.js';
import { useDeleteEntry, useEntry, useRepeatedGroup } from '../../hooks/logbook/useEntries.js';
import { useSiteStatus } from '../../hooks/logbook/useSites.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import CatalogStatusText from './CatalogStatusText.js';
import EntryFacts from './EntryFacts.js';
import EntryTitle from './EntryTitle.js';
import FreshDataBoundary from './FreshDataBoundary.js';
import RecordActions from './RecordActions.js';
import RecordBoundary from './RecordBoundary.js';
import RepeatedGroupNotice from './RepeatedGroupNotice.js';
import SiteCard from './status/SiteCard.js';

/** A stored entry, with the current status of its site. */
const EntryDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const entryQuery = useEntry(route.params.entryId);
  return (
    <RecordBoundary query={entryQuery} title={t('logbook_entry')}>
      {() => <EntryDetail entryQuery={entryQuery} />}
    </RecordBoundary>
  );
};

const EntryDetail = ({ entryQuery }) => {
  const entry = entryQuery.data;
  const { id: entryId, clientId, productId, tradeName } = entry;
  const navigation = useNavigation();
  const { t, formatDate, language } = useTranslation();
  const siteQuery = useSiteStatus(entry);
  const repeatedGroupQuery = useRepeatedGroup(entry);
  const deleteMutation = useDeleteEntry();
  const date = formatDate(entry.date);

  return (
    <Screen testID='EntryDetail'>
      <ScreenHeader
        title={t('logbook_entry')}
        actions={
          <RecordActions
            kind='entry'
            id={entryId}
            confirmation={{
              title: t('logbook_entry_delete_title'),
              message: t('logbook_entry_delete_message', { tradeName, date }),
            }}
            deleteMutation={deleteMutation}
            onEdit={() => navigation.navigate('EntryForm', { entryId })}
          />
        }
      />
      <FreshDataBoundary queries={[entryQuery, siteQuery, repeatedGroupQuery]}>
        <ScrollBody>
          <View>
            <EntryTitle entry={entry} variant='title' font='bold' role='heading' />
            <AppText color='muted'>
              {joinParts([date, entry.endTime, formatCropName(entry, language)])}
            </AppText>
            <CatalogStatusText entry={entry} />
          </View>
          <QueryBoundary query={siteQuery}>
            {(site) => site && <SiteCard site={site} showsClient />}
          </QueryBoundary>
          <RepeatedGroupNotice query={repeatedGroupQuery} />
          <ButtonRow>
            <Button
              variant='outlined'
              isCompact
              label={t('logbook_view_client')}
              onPress={() => navigation.popTo('ClientDetail', { clientId })}
              testID='ViewClientButton'
            />
            <Button
              isCompact
              icon={Repeat}
              label={t('logbook_repeat')}
              onPress={() => navigation.navigate('EntryForm', { entryId, isRepeat: true })}
              testID='RepeatEntryButton'
            />
          </ButtonRow>
          <SecondPass>
            <EntryFacts entry={entry} />
            {productId && !entry.isWithdrawn && (
              <Button
                variant='outlined'
                label={t('logbook_view_product')}
                onPress={() => navigation.navigate('ProductDetail', { productId })}
                testID='ViewProductButton'
              />
            )}
          </SecondPass>
        </ScrollBody>
      </FreshDataBoundary>
    </Screen>
  );
};

export default EntryDetailScreen;
