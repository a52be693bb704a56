import { useAnnouncement } from '../../hooks/useScreenReader';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** Shown in place of a screen that threw while rendering. `retry` renders the app again. */
export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  useAnnouncement(t('crash.title'));

  return (
    <Screen footer={<Button label={t('common.tryAgain')} onPress={retry} />}>
      <EmptyState
        icon={icons.triangleAlert}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Screen>
  );
}
