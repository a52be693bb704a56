import { BottomSheet } from './BottomSheet';
import { OptionList } from './OptionList';

/** An `OptionList` in a sheet that closes on a choice. */
export function OptionSheet({ sheet, title, options, value, onSelect }) {
  function selectAndClose(selectedValue) {
    onSelect(selectedValue);
    sheet.close();
  }

  return (
    <BottomSheet sheet={sheet} title={title}>
      <OptionList label={title} options={options} value={value} onSelect={selectAndClose} />
    </BottomSheet>
  );
}
