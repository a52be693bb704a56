import { useTranslation } from '../../hooks/useTranslation';
import { MAX_NOTE_LENGTH } from '../../services/limits';
import { TextField } from '../ui/form/TextField';

// The label counts the characters from here on, so that the limit is no surprise.
const MIN_COUNTED_LENGTH = MAX_NOTE_LENGTH - 40;

/** A session's note. `value` is a string. */
export function NoteField({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('topics.note.label');
  const countedLabel = t('topics.note.countedLabel', {
    length: value.length,
    max: MAX_NOTE_LENGTH,
  });

  return (
    <TextField
      label={value.length < MIN_COUNTED_LENGTH ? label : countedLabel}
      placeholder={t('topics.note.placeholder')}
      maxLength={MAX_NOTE_LENGTH}
      value={value}
      onChangeText={onChange}
    />
  );
}
