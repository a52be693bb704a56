import { StyleSheet } from 'react-native';

import { useSubjectInitials } from '../../hooks/useSubjectInitials';
import { useTheme } from '../../hooks/useTheme';
import { TYPOGRAPHY } from '../../theme/tokens';
import { AppText } from './AppText';

export const AVATAR_SIZE = 40;

/** A subject's initials on its colour. Decorative: the name always stands beside it. */
export function SubjectAvatar({ subject }) {
  const { getSubjectColor } = useTheme();
  const initials = useSubjectInitials(subject);

  return (
    <AppText
      aria-hidden
      accessible={false}
      variant="bodyStrong"
      color="onFill"
      isCentered
      allowFontScaling={false}
      style={[styles.avatar, { backgroundColor: getSubjectColor(subject.colour) }]}
    >
      {initials}
    </AppText>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    paddingTop: (AVATAR_SIZE - TYPOGRAPHY.bodyStrong.lineHeight) / 2,
    borderRadius: 12,
  },
});
