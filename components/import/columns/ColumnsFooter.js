import { useTranslation } from '../../../hooks/useTranslation';
import { describeColumnsError } from '../../../services/import/preview/columnText';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/form/Field';

/** "Show 42 exams", under the reason why it is disabled. `result` is null before the first read. */
export function ColumnsFooter({ result, onSubmit }) {
  const { t } = useTranslation();
  const examCount = result?.timetable?.exams.length;
  const errorMessage = result?.error ? describeColumnsError(result.error, t) : null;

  return (
    <>
      {errorMessage && <FieldError message={errorMessage} />}
      <Button
        label={
          examCount ? t('import.columns.show', { count: examCount }) : t('import.columns.continue')
        }
        disabled={errorMessage !== null}
        onPress={onSubmit}
      />
    </>
  );
}
