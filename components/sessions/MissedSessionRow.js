import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useSubject } from '../../hooks/useSubject';
import { describeSession } from '../../services/sessions/describeSession';
import { SPACING } from '../../theme/tokens';
import { SubjectAvatar } from '../subjects/SubjectAvatar';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

/** A missed session with buttons that call `onMark([session], status)`. */
export const MissedSessionRow = memo(function MissedSessionRow({ session, onMark }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const subject = useSubject(session.subjectId);
  if (!subject) return null;

  const { name, details } = describeSession(session, subject, formatter);

  return (
    <ListRow
      title={subject.name}
      subtitle={details}
      leading={<SubjectAvatar subject={subject} />}
      controls={
        <View style={styles.controls}>
          <IconButton
            icon={SkipForward}
            color="textSecondary"
            label={t('missed.skip', { session: name })}
            onPress={() => onMark([session], 'skipped')}
          />
          <IconButton
            icon={Check}
            variant="tinted"
            label={t('missed.markDone', { session: name })}
            onPress={() => onMark([session], 'done')}
          />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.sm, paddingLeft: SPACING.xs, paddingRight: 10 },
});
