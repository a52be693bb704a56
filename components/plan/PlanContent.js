import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { SegmentedControl } from '../ui/SegmentedControl';
import { WeekView } from '../week/WeekView';
import { PlanCalendar } from './PlanCalendar';
import { PlanList } from './PlanList';
import { PlanNotices } from './PlanNotices';
import { ReminderOfferCard } from './ReminderOfferCard';
import { SeasonFinishedCard } from './SeasonFinishedCard';
import { usePlanSelection } from './usePlanSelection';

const VIEW_NAMES = ['list', 'week', 'calendar'];

/** The switch between the views, above the chosen one. Each takes `handlers`. */
export function PlanContent({ onRegenerate, ...handlers }) {
  const { t } = useTranslation();
  const { viewName, selectView, ...dateSelection } = usePlanSelection();
  const viewProps = { ...handlers, notices: <PlanNotices onRegenerate={onRegenerate} /> };
  const footer = (
    <>
      <SeasonFinishedCard />
      <ReminderOfferCard />
    </>
  );

  return (
    <>
      <View style={styles.viewSwitch}>
        <SegmentedControl
          label={t('plan.view')}
          options={VIEW_NAMES.map((value) => ({ value, label: t(`plan.views.${value}`) }))}
          value={viewName}
          onChange={selectView}
        />
      </View>
      {viewName === 'list' && <PlanList {...viewProps} />}
      {viewName === 'week' && <WeekView {...viewProps} {...dateSelection} footer={footer} />}
      {viewName === 'calendar' && (
        <PlanCalendar {...viewProps} {...dateSelection} footer={footer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewSwitch: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
