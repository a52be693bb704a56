import * as icons from '../../theme/icons';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A `ListRow` that expands and collapses the rows beneath it. */
export function DisclosureRow({ isExpanded, onChange, ...rowProps }) {
  return (
    <ListRow
      aria-expanded={isExpanded}
      trailing={
        <Icon icon={isExpanded ? icons.chevronUp : icons.chevronDown} color="textSecondary" />
      }
      onPress={() => onChange(!isExpanded)}
      {...rowProps}
    />
  );
}
