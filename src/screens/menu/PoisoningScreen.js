import { View } from 'react-native';
import Phone from 'lucide-react-native/icons/phone';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import ScreenHeader from '../../components/ScreenHeader.js';
import ScrollBody from '../../components/ScrollBody.js';
import { showToast } from '../../components/ToastHost.js';
import { useAppContext } from '../../hooks/useAppContext.js';
import { useTranslation } from '../../hooks/useTranslation.js';

const NO_BREAK_SPACE = '\u00a0';

const EMERGENCY_LINES = [
  { key: 'emergency', phoneNumber: '911' },
  { key: 'sintox', phoneNumber: '800 009 2800' },
  { key: 'atox', phoneNumber: '800 000 2869' },
];

/** Tap-to-call emergency and poison control numbers. It gives no treatment advice. */
const PoisoningScreen = () => {
  const { links } = useAppContext();
  const { t } = useTranslation();

  const dialNumber = async (phoneNumber) => {
    const isOpened = await links.openUrl(`tel:${phoneNumber.replaceAll(' ', '')}`);
    if (!isOpened) showToast({ kind: 'warning', title: t('poisoning_no_dialer', { phoneNumber }) });
  };

  return (
    <Screen testID='Poisoning'>
      <ScreenHeader title={t('menu_poisoning')} />
      <ScrollBody>
        <Notice kind='error' title={t('poisoning_call_now')} message={t('poisoning_take_label')} />
        {EMERGENCY_LINES.map(({ key, phoneNumber }) => (
          <Card key={key}>
            <View>
              <AppText variant='title' font='bold' role='heading'>
                {t(`poisoning_${key}`)}
              </AppText>
              <AppText color='muted'>{t(`poisoning_${key}_hint`)}</AppText>
            </View>
            <Button
              icon={Phone}
              label={t('poisoning_call', {
                phoneNumber: phoneNumber.replaceAll(' ', NO_BREAK_SPACE),
              })}
              onPress={() => dialNumber(phoneNumber)}
            />
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
};

export default PoisoningScreen;
