import { View } from 'react-native';

import { createStylesHook } from '../../../hooks/createStylesHook';
import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { RADIUS, SPACING, getHitSlop } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { SubjectDot } from '../../ui/SubjectDot';
import { Touchable } from '../../ui/Touchable';

const MIN_HEIGHT = 28;

/** The subject of a preview row. A new subject has no `colour` until one of its rows is ticked. */
export function SubjectChip({ row, colour, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMissing = row.subjectName === null;
  const name = row.subjectName ?? t('common.chooseSubject');
  const contentColor = isMissing ? 'warning' : 'text';

  return (
    <Touchable
      label={t('import.subject.label', { title: row.title, name })}
      hitSlop={getHitSlop(MIN_HEIGHT)}
      onPress={onPress}
      style={[styles.chip, isMissing && styles.missing]}
    >
      {!isMissing && (colour ? <SubjectDot colour={colour} /> : <View style={styles.emptyDot} />)}
      <AppText variant="label" color={contentColor} style={styles.name}>
        {name}
      </AppText>
      <Icon icon={icons.chevronDown} color={contentColor} size={14} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: MIN_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  missing: { borderColor: colors.warning, backgroundColor: colors.warningMuted },
  emptyDot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  name: { flexShrink: 1 },
}));
