import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsScreenReaderEnabled } from '../../../hooks/useScreenReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { SPACING } from '../../../theme/tokens';
import { ChipGroup } from '../../ui/Chip';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { WeekGrid } from '../grid/WeekGrid';
import { ClearChip, PresetChips } from './PresetChips';
import { WeekList } from './WeekList';

const VIEW_NAMES = ['grid', 'list'];

/**
 * Edits `week` with `presets`, a grid or a list. `onStroke` receives the grid's strokes and
 * `onChange` every other edit.
 */
export function WeekEditor({ week, presets, onChange, onStroke }) {
  const { t } = useTranslation();
  const gridRef = useRef(null);
  const [selectedView, setSelectedView] = useState(null);
  const defaultView = useIsScreenReaderEnabled() ? 'list' : 'grid';
  const view = selectedView ?? defaultView;

  function applyPreset(nextWeek, preset) {
    onChange(nextWeek);
    gridRef.current?.revealRange(preset.range);
  }

  return (
    <>
      <ChipGroup style={styles.controls}>
        <PresetChips week={week} presets={presets} onToggle={applyPreset} />
        <ClearChip week={week} onChange={onChange} />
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
        <WeekGrid ref={gridRef} week={week} onStroke={onStroke} />
      ) : (
        <WeekList week={week} onChange={onChange} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', rowGap: SPACING.md },
  // On a narrow screen it shares its row with the chip that wrapped.
  viewSwitch: { flexGrow: 1, flexBasis: '70%' },
});
