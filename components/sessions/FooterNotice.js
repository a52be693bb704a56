import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAnnouncement } from '../../hooks/useScreenReader';
import { RADIUS } from '../../theme/tokens';
import { Notice } from '../ui/Notice';

// Four lines of text. A longer message scrolls.
const MAX_HEIGHT = 104;

/**
 * Shows and announces `message`, which may be empty, above a sheet's button. It is hidden while the
 * keyboard is open, when it would cover the focused field on a small phone.
 */
export function FooterNotice({ tone, message }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useAnnouncement(message);
  if (message === '' || isKeyboardVisible) return null;

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.scrollView}>
      <Notice tone={tone} message={message} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, maxHeight: MAX_HEIGHT, borderRadius: RADIUS.card },
});
