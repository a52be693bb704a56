import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { getSubjectInitials } from '../../services/subjects/getSubjectInitials';
import { AppText } from './AppText';

export const AVATAR_SIZE = 40;

/** A subject's initials on its colour. Decorative: the name always stands beside it. */
export function SubjectAvatar({ subject }) {
  const { getSubjectColor } = useTheme();

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: getSubjectColor(subject.colour) }]}>
      <AppText variant="bodyStrong" color="onFill" allowFontScaling={false}>
        {getSubjectInitials(subject.name)}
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
