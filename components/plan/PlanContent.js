import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { SegmentedControl } from '../ui/SegmentedControl';
import { PlanCalendar } from './PlanCalendar';
import { PlanList } from './PlanList';
import { usePlanSelection } from './usePlanSelection';

const VIEW_NAMES = ['calendar', 'list'];

/** The switch between the Calendar and the List, above the chosen one. Both take `handlers`. */
export function PlanContent(handlers) {
  const { t } = useTranslation();
  const { viewName, setViewName, ...dateSelection } = usePlanSelection();

  return (
    <>
      <View style={styles.viewSwitch}>
        <SegmentedControl
          label={t('plan.view')}
          options={VIEW_NAMES.map((value) => ({ value, label: t(`plan.views.${value}`) }))}
          value={viewName}
          onChange={setViewName}
        />
      </View>
      {viewName === 'calendar' ? (
        <PlanCalendar {...handlers} {...dateSelection} />
      ) : (
        <PlanList {...handlers} />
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
