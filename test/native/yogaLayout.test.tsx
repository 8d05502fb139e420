import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet, type ViewStyle } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { LargeTextProvider } from '../../src/shared/ui/layout/useIsTextLarge';
import { ItemRow } from '../../src/shared/ui/rows/ItemRow';
import { pressControl } from '../support/controls';
import { addMedicine } from '../support/doses';
import { insertReadings } from '../support/readings';
import { renderApp } from '../support/renderApp';
import { renderComponent } from '../support/renderComponent';
import { startAppWithProfile } from '../support/TestApp';

function getStyle(element: ReactTestInstance): ViewStyle {
  return StyleSheet.flatten([element.props.style]);
}

function listHostChildren(element: ReactTestInstance): ReactTestInstance[] {
  return element.children
    .filter(child => typeof child !== 'string')
    .flatMap(child => (typeof child.type === 'string' ? [child] : listHostChildren(child)));
}

function listWrappingItems(): ReactTestInstance[] {
  return screen.UNSAFE_root.findAll(
    element => typeof element.type === 'string' && getStyle(element).flexWrap === 'wrap',
  ).flatMap(listHostChildren);
}

// Yoga sets the flex basis of a row's only flexible item to 0 if that item can both grow and shrink.
// The row then never wraps on a phone, although it does in a browser.
it.each(['Today', 'Medicines', 'Health', 'Insights', 'Settings'])(
  'gives no growing item of a wrapping row a flexShrink on %s',
  async tabName => {
    const app = await startAppWithProfile();
    await addMedicine(app);
    insertReadings(app, {});
    await renderApp(app);

    await pressControl('tab', tabName);

    const itemStyles = listWrappingItems().map(getStyle);
    expect(itemStyles).not.toHaveLength(0);
    expect(itemStyles.filter(style => style.flexGrow && style.flexShrink)).toEqual([]);
  },
);

// Yoga grows such a child to the height of the whole row, which displaces the row's later lines.
it('grows nothing vertically inside the wrapping items of an ItemRow with large text', () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });

  renderComponent(
    <LargeTextProvider>
      <ItemRow leading={null} title="Metformin" />
    </LargeTextProvider>,
  );

  const childStyles = listWrappingItems().flatMap(listHostChildren).map(getStyle);
  expect(childStyles).not.toHaveLength(0);
  expect(childStyles.filter(style => style.flexGrow)).toEqual([]);
});
