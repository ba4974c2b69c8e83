import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Button from '../../components/Button.js';

/** Opens the correction report, pre-filled with the product. */
const ReportButton = ({ productId, ...buttonProps }) => {
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      icon={Flag}
      onPress={() => navigation.navigate('Contact', { productId })}
      {...buttonProps}
    />
  );
};

export default ReportButton;
