import { ListRow } from './ListRow';
import { CheckboxMark } from './SelectionMarks';

/** A `ListRow` that is one checkbox as a whole. Its mark is at the end, unless `isMarkLeading`. */
export function CheckboxRow({ isChecked, isMarkLeading = false, onChange, ...rowProps }) {
  const mark = <CheckboxMark isChecked={isChecked} />;

  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={isMarkLeading && mark}
      trailing={!isMarkLeading && mark}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}
