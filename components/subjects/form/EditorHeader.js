import { DeleteButton } from '../../ui/DeleteButton';
import { StackHeader } from '../../ui/ScreenHeader';

/** Shows the delete button only with `onDelete`. */
export function EditorHeader({ title, deleteLabel, onDelete }) {
  return (
    <StackHeader title={title}>
      {onDelete && <DeleteButton label={deleteLabel} onPress={onDelete} />}
    </StackHeader>
  );
}
