import Trash2 from 'lucide-react-native/icons/trash-2';

import { IconButton } from './IconButton';

/** The round delete button in the header of an editor. */
export function DeleteButton({ label, onPress }) {
  return <IconButton icon={Trash2} color="danger" label={label} onPress={onPress} />;
}
