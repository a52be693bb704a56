import { CardList } from './Card';
import { ListRow } from './ListRow';
import { RadioMark } from './SelectionMarks';

/** A radio group of `options`, each `{ value, label, description, leading }`. */
export function OptionList({ label, options, value, onSelect }) {
  return (
    <CardList role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          leading={option.leading}
          trailing={<RadioMark isChecked={option.value === value} />}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </CardList>
  );
}
