import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The title of a month or a week, with arrows that call `onPage(-1)` and `onPage(1)`. */
export function PagerHeader({ title, detail, action, previousLabel, nextLabel, onPage }) {
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.header, hasLargeText && styles.stackedHeader]}>
      <View style={hasLargeText ? styles.stackedText : styles.text}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {action}
      <IconButton
        isRepeatable
        icon={icons.chevronLeft}
        variant="plain"
        label={previousLabel}
        onPress={() => onPage(-1)}
      />
      <IconButton
        isRepeatable
        icon={icons.chevronRight}
        variant="plain"
        label={nextLabel}
        onPress={() => onPage(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  stackedHeader: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  text: { flex: 1 },
  stackedText: { width: '100%' },
});
