import { render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { BottomSheet } from './BottomSheet';
import { AccessibilityLayer } from './ModalPortal';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

function createScreen(sheetTitles) {
  return (
    <AccessibilityLayer>
      <Text>Shifts</Text>
      {sheetTitles.map((title) => (
        <BottomSheet key={title} title={title} onDismiss={jest.fn()} />
      ))}
    </AccessibilityLayer>
  );
}

function renderSheets(sheetTitles) {
  render(createScreen(sheetTitles), { wrapper: PaperProvider });
}

function listAccessibleTitles() {
  return screen.queryAllByText(/Shifts|Filter|Due date/).map(({ props }) => props.children);
}

test("Paper's inner view on iOS is no taller than the screen", () => {
  renderSheets(['Filter']);

  expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: '100%' });
});

describe('a screen reader', () => {
  beforeEach(() => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  });

  test('reaches only the sheet in front', async () => {
    renderSheets(['Filter', 'Due date']);

    await waitFor(() => expect(listAccessibleTitles()).toEqual(['Due date']));
  });

  test('reaches the screen again when its sheet closes', async () => {
    renderSheets(['Filter']);
    await waitFor(() => expect(listAccessibleTitles()).toEqual(['Filter']));

    screen.rerender(createScreen([]));

    await waitFor(() => expect(listAccessibleTitles()).toEqual(['Shifts']));
  });
});
