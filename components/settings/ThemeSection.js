import { useAppStore } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SettingsSection } from './SettingsSection';

const THEME_SETTINGS = ['system', 'light', 'dark'];

export function ThemeSection() {
  const { t } = useTranslation();
  const themeSetting = useAppStore((state) => state.appSettings.theme);
  const updateAppSettings = useAppStore((state) => state.updateAppSettings);

  return (
    <SettingsSection title={t('settings.theme')}>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={themeSetting}
        onChange={(theme) => updateAppSettings({ theme })}
      />
    </SettingsSection>
  );
}
