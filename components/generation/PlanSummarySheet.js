import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { MAX_SESSION_COUNT } from '../../services/limits';
import { summarizePlan } from '../../services/planner/summarizePlan';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { createSheetComponent } from '../ui/createSheetComponent';
import { Notice } from '../ui/Notice';
import { PlanTotals, SubjectTotals } from './PlanTotals';
import { UnplannedNotices } from './UnplannedNotices';

function LimitNotice({ limit }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const values = { date: formatDate(limit.date), max: MAX_SESSION_COUNT };

  return <Notice message={t(`generation.summary.limits.${limit.code}`, values)} />;
}

function NoExamNotice({ subjects }) {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const exams = useAppStore((state) => state.exams);
  const examSubjectIds = new Set(exams.map((exam) => exam.subjectId));
  const names = subjects.filter(({ id }) => !examSubjectIds.has(id)).map(({ name }) => name);

  if (names.length === 0) return null;

  return (
    <Notice tone="neutral" title={t('generation.summary.noExam')} message={formatList(names)} />
  );
}

function PlanSummarySheetContent({ sheet, onChangeStrategy }) {
  const { t } = useTranslation();
  const subjects = useAppStore((state) => state.subjects);
  const showUndoToast = useAppStore((state) => state.showUndoToast);
  const now = useNow();
  const { plan, isRegeneration } = sheet.payload;
  const summary = summarizePlan(plan, subjects, now);
  const hasNewSessions = plan.newSessions.length > 0;

  function closeSheet(onClosed) {
    sheet.close(() => {
      if (isRegeneration) showUndoToast(t('generation.regenerate.done'));
      onClosed?.();
    });
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={t(hasNewSessions ? 'generation.summary.title' : 'generation.summary.emptyTitle')}
      onRequestClose={closeSheet}
      footer={
        <Button
          variant={hasNewSessions ? 'primary' : 'secondary'}
          label={t(hasNewSessions ? 'generation.summary.seePlan' : 'generation.summary.notNow')}
          onPress={closeSheet}
        />
      }
    >
      {hasNewSessions ? (
        <PlanTotals summary={summary} />
      ) : (
        <AppText color="textSecondary">{t('generation.summary.emptyMessage')}</AppText>
      )}
      <UnplannedNotices
        unplannedSubjects={plan.unplannedSubjects}
        onNavigate={(route) => closeSheet(() => router.navigate(route))}
        onChangeStrategy={() => closeSheet(onChangeStrategy)}
      />
      {plan.limit && <LimitNotice limit={plan.limit} />}
      {hasNewSessions && <SubjectTotals summary={summary} />}
      <NoExamNotice subjects={subjects} />
    </BottomSheet>
  );
}

/**
 * Reports on a generated plan. Open `sheet` with `{ plan, isRegeneration }`. The toast that undoes
 * a regeneration waits until the sheet has closed, because it would lie beneath it.
 */
export const PlanSummarySheet = createSheetComponent(PlanSummarySheetContent);
