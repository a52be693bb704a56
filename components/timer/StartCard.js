import { StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useSessionTopics } from '../../hooks/useSessionTopics';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { getSessionTitle } from '../../services/sessions/sessionText';
import { describeTimerTarget } from '../../services/timer/timerTargets';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { playImpactHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import { SubjectAvatar } from '../ui/SubjectAvatar';
import { SessionBreakCountdown } from './SessionBreakCountdown';
import { useTimerTargets } from './useTimerTargets';

/** Picks a session or a subject and starts the timer on it. */
export function StartCard({ onStarted }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { screenReader } = useServices();
  const logs = useAppStore((state) => state.logs);
  const startTimer = useAppStore((state) => state.startTimer);
  const { targets, selectedTarget, sessionBreak, pickTarget, clearPick } = useTimerTargets();
  const { topics } = useSessionTopics(selectedTarget?.session);
  const sheet = useSheet();

  if (!selectedTarget) return null;

  const describeTarget = (target) => describeTimerTarget(target, { logs, t, formatter });

  function startSelectedTarget() {
    startTimer({ subjectId: selectedTarget.subject.id, sessionId: selectedTarget.session?.id });
    clearPick();
    playImpactHaptic();
    screenReader.announce(t('timer.announcement.started'));
    onStarted();
  }

  return (
    <Card style={styles.card}>
      {sessionBreak && <SessionBreakCountdown sessionBreak={sessionBreak} />}
      <ListRow
        title={getSessionTitle(selectedTarget.subject.name, topics, { t, formatter })}
        subtitle={describeTarget(selectedTarget)}
        accessibilityHint={t('timer.chooseTargetHint')}
        leading={<SubjectAvatar subject={selectedTarget.subject} />}
        trailing={<Icon icon={icons.chevronDown} color="textSecondary" />}
        onPress={sheet.open}
      />
      <Button
        label={t('timer.start')}
        icon={icons.play}
        onPress={startSelectedTarget}
        style={styles.button}
      />
      <OptionSheet
        sheet={sheet}
        title={t('timer.chooseTarget')}
        options={targets.map((target) => ({
          value: target.id,
          label: target.subject.name,
          description: describeTarget(target),
          leading: <SubjectAvatar subject={target.subject} />,
        }))}
        value={selectedTarget.id}
        onSelect={pickTarget}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // ListRow brings most of the card's padding.
  card: { padding: 2 },
  button: { marginHorizontal: SPACING.card, marginBottom: SPACING.card },
});
