import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A `ListRow` that expands and collapses the rows beneath it. */
export function DisclosureRow({ isExpanded, onChange, ...rowProps }) {
  return (
    <ListRow
      aria-expanded={isExpanded}
      trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
      onPress={() => onChange(!isExpanded)}
      {...rowProps}
    />
  );
}
