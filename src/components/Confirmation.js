import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from '../hooks/useTranslation.js';
import Button from './Button.js';
import ButtonRow from './ButtonRow.js';
import EmptyState from './EmptyState.js';

/** A question with cancel and confirm buttons, which call `onAnswer(isConfirmed)`. */
const Confirmation = ({
  icon = TriangleAlert,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onAnswer,
}) => {
  const { t } = useTranslation();
  return (
    <EmptyState icon={icon} title={title} message={message} testID='ConfirmMessage'>
      <ButtonRow>
        <Button
          variant='outlined'
          label={cancelLabel ?? t('cancel')}
          onPress={() => onAnswer(false)}
        />
        <Button label={confirmLabel} onPress={() => onAnswer(true)} />
      </ButtonRow>
    </EmptyState>
  );
};

export default Confirmation;
