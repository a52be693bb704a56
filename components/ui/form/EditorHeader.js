import { DeleteButton } from '../DeleteButton';
import { StackHeader } from '../ScreenHeader';

/** Shows the delete button only with `onDelete`. */
export function EditorHeader({ title, deleteLabel, onDelete }) {
  return (
    <StackHeader title={title}>
      {onDelete && <DeleteButton label={deleteLabel} onPress={onDelete} />}
    </StackHeader>
  );
}
