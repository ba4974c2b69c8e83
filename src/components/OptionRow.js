import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Icon from './Icon.js';
import ListRow from './ListRow.js';

const ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

/** A `ListRow` that acts as a `radio` button or a `checkbox`. */
const OptionRow = ({ role = 'radio', isSelected, ...rowProps }) => (
  <ListRow
    role={role}
    aria-checked={isSelected}
    trailing={
      <Icon
        icon={isSelected ? ICONS[role].selected : ICONS[role].unselected}
        color={isSelected ? 'action' : 'outline'}
        size={24}
      />
    }
    {...rowProps}
  />
);

export default OptionRow;
