import { DARK_COLORS } from '../../theme/colors';
import { FONTS, MAX_CONTENT_WIDTH, RADIUS } from '../../theme/tokens';
import { createDomElement } from './showChoiceDialog';

const BANNER_TIMEOUT_MS = 10_000;

const BANNER_CSS = `
  position: fixed; inset: 8px 8px auto; z-index: 10000; max-width: ${MAX_CONTENT_WIDTH}px;
  width: calc(100% - 16px); margin: auto; padding: 12px 16px; border: 0; cursor: pointer;
  border-radius: ${RADIUS.card}px; background: ${DARK_COLORS.border}; color: ${DARK_COLORS.text};
  font: 14px/20px ${FONTS.regular}; text-align: left;
`;

/** Stands in for a delivered notification. */
export function showNotificationBanner({ title, body, onPress }) {
  const banner = createDomElement('button', {
    style: BANNER_CSS,
    onclick() {
      banner.remove();
      onPress();
    },
  });
  banner.append(
    createDomElement('div', { textContent: title, style: `font-family: ${FONTS.semiBold}` }),
    createDomElement('div', { textContent: body }),
  );
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_TIMEOUT_MS);
}
