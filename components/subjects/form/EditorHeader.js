import Trash2 from 'lucide-react-native/icons/trash-2';

import { IconButton } from '../../ui/IconButton';
import { StackHeader } from '../../ui/ScreenHeader';

/** Shows the delete button only with `onDelete`. */
export function EditorHeader({ title, deleteLabel, onDelete }) {
  return (
    <StackHeader title={title}>
      {onDelete && (
        <IconButton icon={Trash2} color="danger" label={deleteLabel} onPress={onDelete} />
      )}
    </StackHeader>
  );
}
