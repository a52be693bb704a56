import { AddSubjectButton, ImportExamsButton } from '../../components/subjects/list/SubjectButtons';
import { SubjectList } from '../../components/subjects/list/SubjectList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { useAppStore } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';

export default function SubjectsScreen() {
  const { t } = useTranslation();
  const hasSubjects = useAppStore((state) => state.subjects.length > 0);
  const header = <TabHeader title={t('tabs.subjects')} />;

  if (hasSubjects) {
    return (
      <Screen isTab isScrollable={false} header={header}>
        <SubjectList />
      </Screen>
    );
  }

  return (
    <Screen
      isTab
      header={header}
      footer={
        <>
          <AddSubjectButton />
          <ImportExamsButton />
        </>
      }
    >
      <EmptyState
        icon={icons.libraryBig}
        title={t('subjects.empty.title')}
        message={t('subjects.empty.message')}
      />
    </Screen>
  );
}
