import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Calculator from 'lucide-react-native/icons/calculator';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** The icon of each manual page, in reading order. A page's text is the string `manual_<id>`. */
export const MANUAL_PAGE_ICONS = {
  search: Search,
  browse: SlidersHorizontal,
  product: FileText,
  bands: TriangleAlert,
  intervals: Hourglass,
  compare: Star,
  calculator: Calculator,
  logbook: NotebookPen,
  export: Share2,
  backup: ArchiveRestore,
  update: RefreshCw,
};
