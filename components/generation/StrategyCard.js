import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { describePreview, listOutcomes } from '../../services/planner/describePreview';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { RadioCard } from '../ui/RadioCard';
import { RadioMark } from '../ui/SelectionMarks';
import { PreviewStrip } from './PreviewStrip';

const OUTCOME_ICONS = {
  neutral: icons.circleDashed,
  success: icons.circleCheck,
  warning: icons.triangleAlert,
};

function Outcome({ tone, message }) {
  const color = useTheme().tones[tone].foreground;

  return (
    <View style={styles.row}>
      <Icon icon={OUTCOME_ICONS[tone]} color={color} size={16} />
      <AppText variant="caption" style={[styles.fill, { color }]}>
        {message}
      </AppText>
    </View>
  );
}

/** One plan style as a radio button. `preview` comes from `useGenerationForm` and may be null. */
export function StrategyCard({ strategy, preview, isSelected, onPress }) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const name = t(`generation.strategies.${strategy}.name`);
  const description = t(`generation.strategies.${strategy}.description`);
  const isSuggested = Boolean(preview?.isSuggested) && strategy === preview.defaultStrategy;
  const badgeLabel = isSuggested ? t('generation.suggested') : null;
  const outcomes = preview
    ? listOutcomes(preview, strategy, { t, formatter })
    : [{ tone: 'neutral', message: t('generation.outcome.pending') }];
  const labelParts = [name, badgeLabel, description, ...outcomes.map(({ message }) => message)];

  return (
    <RadioCard
      label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={preview ? describePreview(preview, strategy, { t, formatter }) : undefined}
      isSelected={isSelected}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View style={styles.fill}>
          <View style={styles.title}>
            <AppText variant="bodyStrong">{name}</AppText>
            {isSuggested && <Badge tone="accent" label={badgeLabel} />}
          </View>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
        <RadioMark isChecked={isSelected} />
      </View>
      <PreviewStrip sessions={preview?.plans[strategy].newSessions} subjects={preview?.subjects} />
      <View style={styles.outcomes}>
        {outcomes.map((outcome) => (
          <Outcome key={outcome.message} {...outcome} />
        ))}
      </View>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  outcomes: { gap: SPACING.xs },
});
