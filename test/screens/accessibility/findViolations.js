import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { KeyboardAwareBody } from '../../../components/ui/ScreenBody';
import { SheetPanel } from '../../../components/ui/SheetPanel';

function listHostAncestors(element) {
  if (!element.parent) return [];
  const ancestors = listHostAncestors(element.parent);
  return typeof element.parent.type === 'string' ? [element.parent, ...ancestors] : ancestors;
}

// Every pressable component gives its host view an `onClick`.
function isPressable(element) {
  return Boolean(element.props.onClick ?? element.props.onPress);
}

function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function isUnboundedText({ type, props }) {
  return type === 'Text' && props.allowFontScaling !== false && !props.maxFontSizeMultiplier;
}

// A virtualised list positions its rows absolutely inside a view of their measured total height.
function hasFixedHeight(element) {
  const styles = [element, ...listHostAncestors(element)].map(
    ({ props }) => StyleSheet.flatten(props.style) ?? {},
  );
  const boundingStyle = styles.find(
    ({ height, position }) => Number.isFinite(height) || position === 'absolute',
  );
  return Number.isFinite(boundingStyle?.height);
}

function isKeyboardAware({ type, parent }) {
  if (type === KeyboardAwareBody || type === SheetPanel) return true;
  return parent !== null && isKeyboardAware(parent);
}

const RULES = {
  'has no role': (element) =>
    isPressable(element) && !(element.props.role ?? element.props.accessibilityRole),
  'has no name': (element) =>
    (isPressable(element) || element.type === 'TextInput') && !getLabel(element),
  'is nested in another control': (element) =>
    isPressable(element) && listHostAncestors(element).some(isPressable),
  'would be clipped at a large text size': (element) =>
    isUnboundedText(element) && hasFixedHeight(element),
  'could be covered by the keyboard': (element) =>
    element.type === 'TextInput' && !isKeyboardAware(element),
};

/** Returns a message for each rule that a visible element of the rendered app breaks. */
export function findViolations() {
  const elements = screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');

  return Object.entries(RULES).flatMap(([description, isViolation]) =>
    elements
      .filter((element) => isViolation(element) && !isHiddenFromAccessibility(element))
      .map((element) => `${getLabel(element) ?? element.type} ${description}`),
  );
}
