import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { useTimetablePicker } from './useTimetablePicker';

/** The footer of a step that has no exams to import. */
export function FileActions({ pickerLabel }) {
  const { t } = useTranslation();
  const pickTimetable = useTimetablePicker();

  return (
    <>
      <Button label={pickerLabel ?? t('import.chooseAnotherFile')} onPress={pickTimetable} />
      <Button
        variant="secondary"
        label={t('import.addByHand')}
        onPress={() => router.replace('/subject/new')}
      />
    </>
  );
}
