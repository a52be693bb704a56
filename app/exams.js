import { router } from 'expo-router';

import { ExamList } from '../components/subjects/exams/ExamList';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/ScreenHeader';
import { useAppStore } from '../hooks/useAppStore';
import { useTranslation } from '../hooks/useTranslation';
import * as icons from '../theme/icons';

export default function AllExamsScreen() {
  const { t } = useTranslation();
  const hasExams = useAppStore((state) => state.exams.length > 0);
  const header = <StackHeader title={t('exams.list.title')} />;

  if (hasExams) {
    return (
      <Screen isScrollable={false} header={header}>
        <ExamList />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button label={t('exams.list.emptyAction')} onPress={() => router.dismissTo('/subjects')} />
      }
    >
      <EmptyState
        icon={icons.flag}
        title={t('exams.list.emptyTitle')}
        message={t('exams.list.emptyMessage')}
      />
    </Screen>
  );
}
