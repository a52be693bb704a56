import * as icons from '../../theme/icons';
import { IconButton } from './IconButton';

/** The round delete button in the header of an editor. */
export function DeleteButton({ label, onPress }) {
  return <IconButton icon={icons.trash2} color="danger" label={label} onPress={onPress} />;
}
