import { BottomSheet } from './BottomSheet';
import { CardList } from './Card';
import { ListRow } from './ListRow';
import { RadioMark } from './SelectionMarks';

/** Picks one of `options`, each `{ value, label, description, leading }`, and closes. */
export function OptionSheet({ sheet, title, options, value, onSelect }) {
  function selectOption(option) {
    onSelect(option.value);
    sheet.close();
  }

  return (
    <BottomSheet sheet={sheet} title={title}>
      <CardList role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            trailing={<RadioMark isChecked={option.value === value} />}
            onPress={() => selectOption(option)}
          />
        ))}
      </CardList>
    </BottomSheet>
  );
}
