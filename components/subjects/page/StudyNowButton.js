import { useAppStore } from '../../../hooks/useAppStore';
import { useTranslation } from '../../../hooks/useTranslation';
import { findSessionToStudy } from '../../../services/sessions/findSessionToStudy';
import * as icons from '../../../theme/icons';
import { toWallClock } from '../../../utils/times';
import { navigateToTab } from '../../navigation/navigateToTab';
import { Button } from '../../ui/Button';
import { playImpactHaptic } from '../../ui/haptics';

const MAX_SHOWN_NAME_LENGTH = 24;

const openTimer = () => navigateToTab('/timer');

/** Starts the timer on `subject`, and on its session if it has one today. */
export function StudyNowButton({ subject }) {
  const { t } = useTranslation();
  const hasTimer = useAppStore((state) => state.timer !== null);
  const sessions = useAppStore((state) => state.sessions);
  const startTimer = useAppStore((state) => state.startTimer);
  const { id: subjectId, name } = subject;

  if (hasTimer)
    return <Button icon={icons.timer} label={t('subjectPage.openTimer')} onPress={openTimer} />;

  function startStudying() {
    const session = findSessionToStudy(sessions, subjectId, toWallClock(new Date()));
    playImpactHaptic();
    startTimer({ subjectId, sessionId: session?.id });
    openTimer();
  }

  const labelKey =
    name.length > MAX_SHOWN_NAME_LENGTH ? 'subjectPage.studyShort' : 'subjectPage.study';
  return <Button icon={icons.play} label={t(labelKey, { name })} onPress={startStudying} />;
}
