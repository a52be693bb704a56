import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { RHYTHM_BREAK_MINUTES_RANGE, RHYTHM_STUDY_MINUTES_RANGE } from '../../services/limits';
import {
  RHYTHM_NAMES,
  describeRhythm,
  getRhythm,
  getRhythmLabel,
} from '../../services/timer/rhythms';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { createSheetComponent } from '../ui/createSheetComponent';
import { Stepper } from '../ui/form/Stepper';
import { OptionList } from '../ui/OptionList';

const STEPPER_PROPS_BY_FIELD = {
  studyMinutes: { range: RHYTHM_STUDY_MINUTES_RANGE, step: 5, presets: [15, 30, 45, 90] },
  breakMinutes: { range: RHYTHM_BREAK_MINUTES_RANGE, step: 1, presets: [5, 10, 15, 20] },
};

function RhythmSheetContent({ sheet }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const appSettings = useAppStore((state) => state.appSettings);
  const chooseRhythm = useAppStore((state) => state.chooseRhythm);
  const [rhythmName, setRhythmName] = useState(appSettings.rhythmName);
  const [customRhythm, setCustomRhythm] = useState(appSettings.customRhythm);

  const options = RHYTHM_NAMES.map((name) => {
    const rhythm = getRhythm({ rhythmName: name, customRhythm });
    return {
      value: name,
      label: name === 'custom' ? t('timer.rhythm.custom') : getRhythmLabel(rhythm, t),
      description: describeRhythm(rhythm, { t, formatter }),
    };
  });

  // Every way of closing keeps the choice. The permission prompt must wait for the sheet to close.
  const saveAndClose = () => sheet.close(() => chooseRhythm({ rhythmName, customRhythm }));

  return (
    <BottomSheet
      sheet={sheet}
      title={t('timer.rhythm.title')}
      onRequestClose={saveAndClose}
      footer={<Button label={t('common.done')} onPress={saveAndClose} />}
    >
      <AppText color="textSecondary">{t('timer.rhythm.hint')}</AppText>
      <OptionList
        label={t('timer.rhythm.title')}
        options={options}
        value={rhythmName}
        onSelect={setRhythmName}
      />
      {rhythmName === 'custom' &&
        Object.entries(STEPPER_PROPS_BY_FIELD).map(([field, stepperProps]) => (
          <Stepper
            key={field}
            label={t(`timer.rhythm.${field}`)}
            value={customRhythm[field]}
            onChange={(minutes) => setCustomRhythm({ ...customRhythm, [field]: minutes })}
            {...stepperProps}
          />
        ))}
    </BottomSheet>
  );
}

/** Chooses Continuous, 25/5, 50/10 or the learner's own lengths. */
export const RhythmSheet = createSheetComponent(RhythmSheetContent);
