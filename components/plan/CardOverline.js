import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

/** The first line of a card at the top of the Plan tab. */
export function CardOverline({ leading, text, detail }) {
  return (
    <View style={styles.row}>
      {leading}
      <AppText variant="overline" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.detail}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  detail: { maxWidth: '45%' },
});
