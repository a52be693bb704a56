import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { SubjectDot } from '../../ui/SubjectDot';

/** A line of `text` that names a subject, after a dot in its `colour`. */
export function SubjectCaption({ colour, text }) {
  return (
    <View style={styles.row}>
      <SubjectDot colour={colour} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
