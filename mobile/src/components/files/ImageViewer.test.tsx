import { render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { ImageViewer } from './ImageViewer';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('./StoredImage', () => ({ StoredImage: () => null }));

test("Paper's inner view on iOS fills the screen", () => {
  render(<ImageViewer file={{ name: 'Photo.jpg' }} onDismiss={jest.fn()} />, {
    wrapper: PaperProvider,
  });

  expect(screen.getByTestId('modal-surface')).toHaveStyle({ flex: 1 });
});
