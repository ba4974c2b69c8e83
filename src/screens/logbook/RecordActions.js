import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import IconButton from '../../components/IconButton.js';
import { showToast } from '../../components/ToastHost.js';
import { useConfirm } from '../../hooks/useConfirm.js';
import { useTranslation } from '../../hooks/useTranslation.js';

/**
 * The header's edit and delete buttons for a record of `kind` (`client`, `site` or `entry`). After
 * the `confirmation` (`{title, message}`), it runs `deleteMutation` on `id` and closes the screen.
 */
const RecordActions = ({ kind, id, confirmation, deleteMutation, onEdit }) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { t } = useTranslation();

  const handleDelete = async () => {
    if (!(await confirm({ ...confirmation, icon: Trash, confirmLabel: t('delete') }))) return;
    navigation.goBack();
    try {
      await deleteMutation.mutateAsync(id);
      showToast({ title: t(`logbook_${kind}_deleted`) });
    } catch {
      // The query client shows the error of a failed mutation.
    }
  };

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t(`logbook_${kind}_edit`)}
        onPress={onEdit}
        testID='EditButton'
      />
      <IconButton
        icon={Trash}
        label={t(`logbook_${kind}_delete`)}
        onPress={handleDelete}
        testID='DeleteButton'
      />
    </>
  );
};

export default RecordActions;
