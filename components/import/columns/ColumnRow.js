import { View } from 'react-native';

import { createStylesHook } from '../../../hooks/createStylesHook';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useTranslation } from '../../../hooks/useTranslation';
import { getColumnName } from '../../../services/import/preview/columnText';
import { truncateQuotedText } from '../../../services/import/preview/importText';
import * as icons from '../../../theme/icons';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { CardSegment } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

/** A column's header, first values and `role`, as one button. A null `role` is "Not used". */
export function ColumnRow({ column, role, isFirst, isLast, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const name = getColumnName(column, t);
  const samples = column.samples.map(truncateQuotedText).join(', ');
  const roleName = t(`import.columns.roles.${role ?? 'none'}`);
  const roleColor = role ? 'accent' : 'text';

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable
        label={[name, roleName, samples].join(', ')}
        onPress={() => onPress(column)}
        style={[styles.row, !isCompactLayout && styles.inlineRow]}
      >
        <View style={[styles.text, !isCompactLayout && styles.inlineText]}>
          <AppText variant="overline" color="textSecondary">
            {name}
          </AppText>
          <AppText numberOfLines={2}>{samples}</AppText>
        </View>
        <View style={[styles.role, role && styles.assignedRole]}>
          <AppText variant="captionStrong" color={roleColor}>
            {roleName}
          </AppText>
          <Icon icon={icons.chevronDown} color={roleColor} size={14} />
        </View>
      </Touchable>
    </CardSegment>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
  },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  text: { maxWidth: '100%', gap: 1 },
  inlineText: { flex: 1 },
  role: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  assignedRole: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
}));
