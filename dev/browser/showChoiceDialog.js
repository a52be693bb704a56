import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { FONTS, MAX_CONTENT_WIDTH, RADIUS } from '../../theme/tokens';

function getCssColor(colorName) {
  return `light-dark(${LIGHT_COLORS[colorName]}, ${DARK_COLORS[colorName]})`;
}

const DIALOG_CSS = `
  .choice-dialog {
    box-sizing: border-box; width: 100%; max-width: ${MAX_CONTENT_WIDTH}px; margin: auto auto 0;
    padding: 24px 20px 16px; border: 0; border-radius: ${RADIUS.sheet}px ${RADIUS.sheet}px 0 0;
    background: ${getCssColor('background')}; color: ${getCssColor('text')};
  }
  .choice-dialog::backdrop { background: ${getCssColor('scrim')}; }
  .choice-dialog h1 { margin: 0 0 16px; font: 22px/28px ${FONTS.bold}; letter-spacing: -0.3px; }
  .choice-dialog button {
    display: block; width: 100%; min-height: 50px; margin-top: 12px; cursor: pointer;
    border: 1px solid ${getCssColor('border')}; border-radius: ${RADIUS.control}px;
    background: ${getCssColor('surface')}; color: inherit; font: 15px/21px ${FONTS.semiBold};
  }
  .choice-dialog button:first-of-type:not(:last-of-type) {
    border-color: transparent; background: ${getCssColor('accent')};
    color: ${getCssColor('onAccent')};
  }
  .choice-dialog button:active { opacity: 0.6; }
`;

export function createDomElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/**
 * Stands in for a system dialog. Each of `choices` is `{ label, getResult }`. Resolves to the
 * chosen one's result, or to null when the dialog is dismissed.
 */
export function showChoiceDialog({ title, contentElements = [], choices }) {
  return new Promise((resolve) => {
    const dialog = createDomElement('dialog', { className: 'choice-dialog', ariaLabel: title });
    const closeDialog = (result) => {
      dialog.remove();
      resolve(result);
    };
    const buttons = [...choices, { label: 'Cancel', getResult: () => null }].map(
      ({ label, getResult }) =>
        createDomElement('button', { textContent: label, onclick: () => closeDialog(getResult()) }),
    );

    dialog.onclose = () => closeDialog(null);
    dialog.append(
      createDomElement('style', { textContent: DIALOG_CSS }),
      createDomElement('h1', { textContent: title }),
      ...contentElements,
      ...buttons,
    );
    document.body.append(dialog);
    dialog.showModal();
  });
}
