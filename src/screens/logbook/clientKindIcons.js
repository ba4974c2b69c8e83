import Building from 'lucide-react-native/icons/building';
import Tractor from 'lucide-react-native/icons/tractor';
import UserRound from 'lucide-react-native/icons/user-round';

export const CLIENT_KIND_ICONS = { client: UserRound, ranch: Tractor, company: Building };
