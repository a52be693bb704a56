import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { SUBJECT_COLORS } from '../../theme/colors';
import * as icons from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { SubjectDot } from '../ui/SubjectDot';

const BARS = [0.8, 0.55, 0.7, 0.35].map((fraction, index) => ({
  fraction,
  colour: SUBJECT_COLORS[index].light,
}));

const FEATURES = [
  { labelKey: 'noAccount', icon: icons.userRoundX },
  { labelKey: 'offline', icon: icons.wifiOff },
  { labelKey: 'noTracking', icon: icons.eyeOff },
];

function Phone() {
  const styles = useStyles();
  const { getSubjectColor } = useTheme();

  return (
    <View style={styles.phone}>
      <View style={styles.speaker} />
      <View style={styles.shield}>
        <Icon icon={icons.shieldCheck} color="onAccent" size={44} />
      </View>
      {BARS.map(({ fraction, colour }) => (
        <View key={colour} style={styles.barRow}>
          <SubjectDot colour={colour} />
          <ProgressBar fraction={fraction} color={getSubjectColor(colour)} style={styles.bar} />
        </View>
      ))}
    </View>
  );
}

export function PrivacyIllustration() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Phone />
      <View style={styles.features}>
        {FEATURES.map(({ labelKey, icon }) => (
          <Card key={labelKey} style={styles.feature}>
            <IconTile icon={icon} />
            <AppText variant="bodyStrong">{t(`onboarding.illustrations.${labelKey}`)}</AppText>
          </Card>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  phone: {
    width: 160,
    height: 310,
    alignItems: 'center',
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.lg,
    paddingTop: 10,
    borderRadius: 30,
    borderWidth: 4,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  speaker: { width: 44, height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  shield: {
    marginVertical: SPACING.card,
    padding: SPACING.gutter,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.accent,
  },
  barRow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
  features: { gap: SPACING.md },
  feature: { gap: SPACING.sm, padding: SPACING.card },
}));
