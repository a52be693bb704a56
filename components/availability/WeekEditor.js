import { useCallback, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsScreenReaderEnabled } from '../../hooks/useScreenReader';
import { applyStroke } from '../../services/availability/gridCells';
import { togglePreset } from '../../services/availability/presets';
import { SPACING } from '../../theme/tokens';
import { ChipGroup } from '../ui/Chip';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ClearChip, PresetChips } from './PresetChips';
import { useWeekField } from './useWeekField';
import { WeekGrid } from './WeekGrid';
import { WeekList } from './WeekList';

const VIEW_NAMES = ['grid', 'list'];

/**
 * Edits the `week` field of the enclosing form with presets, a grid or a list. The grid's hours take
 * the height of the screen less `reservedHeight`.
 */
export function WeekEditor({ reservedHeight }) {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const { week, changeWeek } = useWeekField();
  const gridRef = useRef(null);
  const [selectedView, setSelectedView] = useState(null);
  const defaultView = useIsScreenReaderEnabled() ? 'list' : 'grid';
  const view = selectedView ?? defaultView;

  // Reads the form, not `week`, because a second tap can arrive before the first has rendered.
  const commitStroke = useCallback(
    (stroke) => changeWeek(applyStroke(getValues('week'), stroke)),
    [changeWeek, getValues],
  );

  function applyPreset(preset) {
    changeWeek(togglePreset(week, preset));
    gridRef.current?.revealRange(preset.range);
  }

  return (
    <>
      <ChipGroup style={styles.controls}>
        <PresetChips week={week} onToggle={applyPreset} />
        <ClearChip week={week} onChange={changeWeek} />
        <View style={styles.viewSwitch}>
          <SegmentedControl
            label={t('availability.views.label')}
            options={VIEW_NAMES.map((value) => ({
              value,
              label: t(`availability.views.${value}`),
            }))}
            value={view}
            onChange={setSelectedView}
          />
        </View>
      </ChipGroup>
      {view === 'grid' ? (
        <WeekGrid
          ref={gridRef}
          week={week}
          reservedHeight={reservedHeight}
          onStroke={commitStroke}
        />
      ) : (
        <WeekList week={week} onChange={changeWeek} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', rowGap: SPACING.md },
  // On a narrow screen it shares its row with the chip that wrapped.
  viewSwitch: { flexGrow: 1, flexBasis: '70%' },
});
