import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Touchable } from './Touchable';

/** A padded, bordered surface. With `onPress` it is a control and takes Touchable's props. */
export function Card({ style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;

  return <Container style={[styles.card, styles.padded, style]} {...containerProps} />;
}

/** A card whose children are divided rows. */
export function CardList({ children, style, ...viewProps }) {
  const styles = useStyles();

  return (
    <View style={[styles.card, styles.clipped, style]} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's share of a `CardList`, for virtualised lists in which rows have no common parent. */
export function CardSegment({ isFirst, isLast, style, ...viewProps }) {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.segment,
        styles.clipped,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        style,
      ]}
      {...viewProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
  padded: { padding: SPACING.lg },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
  // The divider is a top border, as a virtualised row can overlap the previous one by a point.
  segment: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  firstSegment: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
