import { router } from 'expo-router';
import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useEarlierSeasonsAction } from '../../hooks/useEarlierSeasons';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { MAX_SESSION_COUNT } from '../../services/limits';
import * as icons from '../../theme/icons';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { createSheetComponent } from '../ui/createSheetComponent';
import { Notice } from '../ui/Notice';
import { WarningNoticeList } from './WarningNoticeList';
import { PlanTotals } from './PlanTotals';
import { SubjectTotals } from './SubjectTotals';
import { useSessionNames } from './useSessionNames';

function LimitNotice({ limit, sheet }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const earlierSeasonsAction = useEarlierSeasonsAction();
  const action = limit.code === 'sessionCount' ? earlierSeasonsAction : null;
  const values = { date: formatDate(limit.date), max: MAX_SESSION_COUNT };

  return (
    <Notice
      message={t(`generation.summary.limits.${limit.code}`, values)}
      actionLabel={action?.label}
      onPress={action && (() => sheet.close(action.onPress))}
    />
  );
}

function NoExamNotice({ input: { subjects, exams } }) {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const examSubjectIds = new Set(exams.map((exam) => exam.subjectId));
  const names = subjects.filter(({ id }) => !examSubjectIds.has(id)).map(({ name }) => name);

  if (names.length === 0) return null;

  return (
    <Notice tone="neutral" title={t('generation.summary.noExam')} message={formatList(names)} />
  );
}

function ReplanNotice({ report: { message, wasOutOfDate, summary } }) {
  const { t } = useTranslation();
  const hasEarlierChanges = wasOutOfDate && summary.changedCount > 0;
  const sentences = [message, hasEarlierChanges && t('generation.summary.wasOutOfDate')].filter(
    Boolean,
  );

  if (sentences.length === 0) return null;

  return <Notice message={sentences.join(' ')} />;
}

function UnavailableSessionsNotice({ sessions }) {
  const { t } = useTranslation();
  const values = { count: sessions.length, sessions: useSessionNames(sessions) };

  return (
    <Notice
      tone="neutral"
      icon={icons.lock}
      title={t('generation.locked.kept', values)}
      message={t('generation.locked.unavailable', values)}
    />
  );
}

function describeChanges({ changedCount, keptCount }, t) {
  if (changedCount === 0) return t('generation.summary.unchanged');
  const stayed = t('generation.summary.stayed', { count: keptCount });
  return t('generation.summary.changed', { count: changedCount, stayed });
}

function PlanSummarySheetContent({ sheet, onSeePlan }) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const applyPlanFix = useAppStore((state) => state.applyPlanFix);
  const undoLastChange = useAppStore((state) => state.undoLastChange);
  const showToast = useAppStore((state) => state.showToast);
  const [report, setReport] = useState(sheet.payload);
  const { kind, input, summary, limit, unavailableSessions } = report;
  const isNewPlan = kind === 'first' || kind === 'season';
  const isEmpty = isNewPlan && summary.sessionCount === 0;
  const isUpdate = kind === 'update';
  const canUndo = isUpdate || kind === 'season';
  const isSetupShown = isEmpty && kind === 'first';

  function applyFix(fix) {
    const nextReport = applyPlanFix(fix);
    if (!nextReport) {
      sheet.close();
      return;
    }
    setReport(nextReport);
    screenReader.announce(describeChanges(nextReport.summary, t));
  }

  function undoAndClose() {
    undoLastChange();
    sheet.close(() => showToast(t('common.undone')));
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={t(`generation.summary.titles.${isEmpty ? 'empty' : kind}`)}
      subtitle={isUpdate && describeChanges(summary, t)}
      footer={
        <>
          <Button
            variant={isSetupShown ? 'secondary' : 'primary'}
            label={t(
              isSetupShown ? 'generation.summary.backToSetup' : 'generation.summary.seePlan',
            )}
            onPress={() => sheet.close(onSeePlan)}
          />
          {canUndo && (
            <Button variant="secondary" label={t('common.undo')} onPress={undoAndClose} />
          )}
        </>
      }
    >
      {isEmpty && <AppText color="textSecondary">{t('generation.summary.emptyMessage')}</AppText>}
      {isNewPlan && !isEmpty && <PlanTotals summary={summary} />}
      <ReplanNotice report={report} />
      {unavailableSessions.length > 0 && (
        <UnavailableSessionsNotice sessions={unavailableSessions} />
      )}
      <WarningNoticeList
        input={input}
        onFix={applyFix}
        onNavigate={(route) => sheet.close(() => router.navigate(route))}
      />
      {limit && <LimitNotice limit={limit} sheet={sheet} />}
      <SubjectTotals subjectTotals={summary.subjectTotals} hasChanges={isUpdate} />
      <NoExamNotice input={input} />
    </BottomSheet>
  );
}

/**
 * Open `sheet` with the report that a plan action returns, and optionally a `message` in it.
 * `onSeePlan` runs after "See my plan" has closed the sheet.
 */
export const PlanSummarySheet = createSheetComponent(PlanSummarySheetContent);
