import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import Notice from '../../../components/Notice.js';
import { useTranslation } from '../../../hooks/useTranslation.js';

/** A notice that offers to keep the `currentAmount` or use the `calculatedAmount`, each when given. */
const AmountChoiceNotice = ({ currentAmount, calculatedAmount, onKeep, onUse, ...noticeProps }) => {
  const { t } = useTranslation();
  return (
    <Notice role='alert' {...noticeProps}>
      <View style={styles.buttons}>
        <ButtonRow>
          {currentAmount && (
            <Button
              variant='outlined'
              isCompact
              label={t('logbook_amount_keep', { amount: currentAmount })}
              onPress={onKeep}
            />
          )}
          {calculatedAmount && (
            <Button
              isCompact
              label={t('logbook_amount_use', { amount: calculatedAmount })}
              onPress={onUse}
            />
          )}
        </ButtonRow>
      </View>
    </Notice>
  );
};

const styles = StyleSheet.create({
  buttons: { marginTop: 6 },
});

export default AmountChoiceNotice;
