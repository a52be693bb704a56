import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useSheet } from '../../hooks/useSheet';
import { MAX_SESSION_COUNT } from '../../services/limits';
import { SPACING } from '../../theme/tokens';
import { ExportActions } from '../export/ExportActions';
import { OutOfDateNotice } from '../generation/OutOfDateNotice';
import { SessionSheet } from '../sessions/SessionSheet';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { MissedNotice } from './MissedNotice';
import { PlanCalendar } from './PlanCalendar';
import { PlanList } from './PlanList';
import { usePlanSelection } from './usePlanSelection';

const VIEW_NAMES = ['calendar', 'list'];

/** The Plan tab once a plan exists. */
export function PlanView({ onRegenerate }) {
  const { t } = useTranslation();
  const createSessionDraft = useAppStore((state) => state.createSessionDraft);
  const showToast = useAppStore((state) => state.showToast);
  const { viewName, setViewName, ...dateSelection } = usePlanSelection();
  const sessionSheet = useSheet();

  function addSession(date) {
    const session = createSessionDraft(date);
    if (session) sessionSheet.open({ session, isNew: true });
    else showToast(t('plan.sessionLimit', { max: MAX_SESSION_COUNT }));
  }

  const viewProps = {
    notices: (
      <>
        <OutOfDateNotice onRegenerate={onRegenerate} />
        <MissedNotice />
      </>
    ),
    onAddSession: addSession,
    onEditSession: sessionSheet.open,
  };

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <TabHeader title={t('tabs.plan')}>
          <IconButton icon={RefreshCw} label={t('plan.regenerate')} onPress={onRegenerate} />
          <ExportActions />
        </TabHeader>
      }
    >
      <View style={styles.viewSwitch}>
        <SegmentedControl
          label={t('plan.view')}
          options={VIEW_NAMES.map((value) => ({ value, label: t(`plan.views.${value}`) }))}
          value={viewName}
          onChange={setViewName}
        />
      </View>
      {viewName === 'calendar' ? (
        <PlanCalendar {...viewProps} {...dateSelection} />
      ) : (
        <PlanList {...viewProps} />
      )}
      {sessionSheet.isMounted && <SessionSheet sheet={sessionSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewSwitch: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
