import { StyleSheet } from 'react-native';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import { useTranslation } from '../../../hooks/useTranslation.js';

/** The Calculate dose and Log application buttons. `onNavigate` receives the route name. */
const ApplicationButtons = ({ onNavigate }) => {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        isCompact
        label={t('product_calculate')}
        onPress={() => onNavigate('Calculator')}
        style={styles.button}
        testID='CalculateDoseButton'
      />
      <Button
        variant='outlined'
        isCompact
        label={t('product_log')}
        onPress={() => onNavigate('EntryForm')}
        style={styles.button}
        testID='LogApplicationButton'
      />
    </ButtonRow>
  );
};

const styles = StyleSheet.create({
  button: { paddingHorizontal: 6 },
});

export default ApplicationButtons;
