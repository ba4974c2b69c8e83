import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** The header of an inner screen: back chevron (a cross when `isModal`), title and `actions`. */
const ScreenHeader = ({ title, titleLineCount = 2, actions, isModal = false }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={t(isModal ? 'close' : 'back')}
        onPress={() => navigation.goBack()}
        testID='BackButton'
      />
      <AppText variant='title' role='heading' numberOfLines={titleLineCount} style={styles.title}>
        {title}
      </AppText>
      {actions}
    </View>
  );
};

const createStyles = (theme) => ({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.divider,
  },
  title: { flex: 1, minWidth: 0, marginRight: 6 },
});

export default ScreenHeader;
