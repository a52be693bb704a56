import { AppText } from './AppText';

/** The small uppercase heading above a card. */
export function SectionLabel({ title, style }) {
  return (
    <AppText role="heading" variant="overline" color="textSecondary" style={style}>
      {title}
    </AppText>
  );
}
