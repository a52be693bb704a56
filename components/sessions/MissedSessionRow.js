import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { Checkbox } from '../ui/Checkbox';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';
import { SubjectAvatar } from '../ui/SubjectAvatar';
import { TITLE_LINE_LIMIT, useSessionDetails } from './useSessionDetails';

/** A missed session with buttons that call `onMark([session], status)`. */
export function MissedSessionRow({ session, onMark }) {
  const { t } = useTranslation();
  const details = useSessionDetails(session);
  const isCompactLayout = useIsCompactLayout();
  const hasLargeText = useHasLargeText();
  if (!details) return null;

  const { subject, name, title, subtitle } = details;
  const controls = (
    <>
      <Chip
        label={t('missed.skip')}
        accessibilityLabel={t('missed.skipSession', { session: name })}
        onPress={() => onMark([session], 'skipped')}
      />
      <Checkbox
        label={t('plan.doneCheckbox', { session: name })}
        isChecked={false}
        onChange={() => onMark([session], 'done')}
      />
    </>
  );

  return (
    <>
      <ListRow
        title={title}
        titleLineLimit={TITLE_LINE_LIMIT}
        subtitle={subtitle}
        leading={!isCompactLayout && <SubjectAvatar subject={subject} />}
        controls={!hasLargeText && controls}
      />
      {hasLargeText && <View style={styles.stackedControls}>{controls}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  stackedControls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.sm,
  },
});
