import { router } from 'expo-router';

import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { useTimetablePicker } from './useTimetablePicker';

export function replaceWithNewSubject() {
  router.replace('/subject/new');
}

/** The footer of a step that has no exams to import from `file`. */
export function FileActions({ file, onEditText }) {
  const { t } = useTranslation();
  const pickTimetable = useTimetablePicker();
  const [mainAction, otherAction] = file.isPasted
    ? [
        { label: t('import.paste.edit'), onPress: onEditText },
        { label: t('import.start.file'), onPress: pickTimetable },
      ]
    : [
        { label: t('import.chooseAnotherFile'), onPress: pickTimetable },
        { label: t('import.paste.title'), onPress: onEditText },
      ];

  return (
    <>
      <Button {...mainAction} />
      <Columns>
        <Button variant="secondary" {...otherAction} />
        <Button variant="secondary" label={t('import.addByHand')} onPress={replaceWithNewSubject} />
      </Columns>
    </>
  );
}
