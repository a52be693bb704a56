// Styles that a browser lays out as intended and Yoga, the phone's layout engine, does not.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderApp } from '../renderApp';

function toStyleTree({ props, children }) {
  const elements = (children ?? []).filter((child) => typeof child !== 'string');
  return { style: StyleSheet.flatten(props.style) ?? {}, children: elements.map(toStyleTree) };
}

function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

/** Availability has every wrapping primitive: a segmented control, steppers and section headers. */
async function renderWrappingRows() {
  await renderApp({ path: '/availability' });
  const nodes = [screen.toJSON()].flat().map(toStyleTree).flatMap(listNodes);
  return nodes.filter(({ style }) => style.flexWrap === 'wrap');
}

// Yoga takes the percentage of the row's outer width, so the last child always wraps.
it('gives no padding to a row whose child has a percentage minWidth', async () => {
  const rows = (await renderWrappingRows()).filter(({ children }) =>
    children.some(({ style }) => typeof style.minWidth === 'string'),
  );

  expect(rows).not.toEqual([]);
  expect(rows.filter(({ style }) => style.padding || style.paddingHorizontal)).toEqual([]);
});

// Yoga gives such a child a flex basis of 0, so the row never wraps.
it('lets no child both grow and shrink', async () => {
  const children = (await renderWrappingRows()).flatMap((row) => row.children);

  expect(children).not.toEqual([]);
  expect(children.filter(({ style }) => style.flexGrow && style.flexShrink)).toEqual([]);
});

// Yoga measures the nested row at the full width, so it always wraps.
it('lets nothing grow in a nested row that is sized by its content', async () => {
  const grandchildren = (await renderWrappingRows())
    .flatMap((row) => row.children)
    .filter(({ style }) => style.flexDirection === 'row' && !style.flexBasis)
    .flatMap((nestedRow) => nestedRow.children);

  expect(grandchildren).not.toEqual([]);
  expect(grandchildren.filter(({ style }) => style.flexGrow)).toEqual([]);
});
