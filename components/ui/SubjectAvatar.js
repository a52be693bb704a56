import { StyleSheet, View } from 'react-native';

import { useSubjectInitials } from '../../hooks/useSubjectInitials';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

export const AVATAR_SIZE = 40;

/** A subject's initials on its colour. Decorative: the name always stands beside it. */
export function SubjectAvatar({ subject }) {
  const { getSubjectColor } = useTheme();
  const initials = useSubjectInitials(subject);

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: getSubjectColor(subject.colour) }]}>
      <AppText variant="bodyStrong" color="onFill" allowFontScaling={false}>
        {initials}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
});
