import { router } from 'expo-router';

import { useAppStore } from '../../../hooks/useAppStore';
import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { Button } from '../../ui/Button';
import { openNewSubject } from '../subjectRoutes';
import { useLimitCheck } from '../useLimitCheck';

export function AddSubjectButton() {
  const { t } = useTranslation();
  const subjectCount = useAppStore((state) => state.subjects.length);
  const checkLimits = useLimitCheck();

  function addSubject() {
    if (checkLimits({ subjectCount: subjectCount + 1 })) openNewSubject();
  }

  return <Button icon={icons.plus} label={t('subjects.add')} onPress={addSubject} />;
}

export function ImportExamsButton() {
  const { t } = useTranslation();

  return (
    <Button
      variant="secondary"
      icon={icons.fileDown}
      label={t('subjects.import')}
      onPress={() => router.navigate('/import')}
    />
  );
}
