import { StyleSheet, View } from 'react-native';

import * as icons from '../../theme/icons';
import { Icon } from '../ui/Icon';

/** Marks an exam in its subject's `color`, where a session shows the subject's avatar. */
export function ExamFlag({ color }) {
  return (
    <View style={[styles.tile, { borderColor: color }]}>
      <Icon icon={icons.flag} color={color} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 2,
  },
});
