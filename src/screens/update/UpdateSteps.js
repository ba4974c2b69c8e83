import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import ProgressBar from '../../components/ProgressBar.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/** The statuses of a running update, in order. */
export const UPDATE_STEPS = ['checking', 'downloading', 'applying'];

/** The steps of a running update, with the progress of the current one. */
const UpdateSteps = ({ status, progressPercent }) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const currentIndex = UPDATE_STEPS.indexOf(status);
  return (
    <Card testID='UpdateSteps'>
      {UPDATE_STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          {index < currentIndex && <Icon icon={CircleCheck} color='success' size={20} />}
          {index === currentIndex && <ActivityIndicator aria-hidden color={colors.action} />}
          {index > currentIndex && <Icon icon={Circle} color='outline' size={20} />}
          <AppText
            variant={step === status ? 'row' : 'paragraph'}
            color={step === status ? 'text' : 'muted'}
            style={styles.label}
          >
            {t(`update_step_${step}`)}
          </AppText>
          {step === status && progressPercent > 0 && <AppText>{`${progressPercent} %`}</AppText>}
        </View>
      ))}
      <ProgressBar percent={progressPercent} label={t(`update_step_${status}`)} />
      <AppText color='muted'>{t('update_running_hint')}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
});

export default UpdateSteps;
