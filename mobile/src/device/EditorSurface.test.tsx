import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { EditorSurface } from './EditorSurface';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        postMessage: (text) => mockPostMessage(JSON.parse(text)),
      }));
      return <View {...props} />;
    },
  };
});

function renderEditor(props) {
  render(<EditorSurface label="Policy text" editorStyle={{}} {...props} />);
  return screen.getByLabelText('Policy text');
}

test('the page receives the initial HTML when it has loaded', () => {
  fireEvent(renderEditor({ initialHtml: '<h1>Scope</h1>' }), 'load');

  expect(mockPostMessage).toHaveBeenCalledWith({
    type: 'content',
    name: 'setHtml',
    data: '<h1>Scope</h1>',
  });
});

test('a command reaches the page', () => {
  const ref = createRef();
  renderEditor({ ref });

  ref.current.runCommand('bold');

  expect(mockPostMessage).toHaveBeenLastCalledWith({ type: 'bold', name: 'result' });
});

test('the commands in effect at the caret are reported by name', () => {
  const onActiveCommandsChange = jest.fn();
  const message = { type: 'SELECTION_CHANGE', data: ['bold', { type: 'fontSize', value: '3' }] };

  fireEvent(renderEditor({ onActiveCommandsChange }), 'message', {
    nativeEvent: { data: JSON.stringify(message) },
  });

  expect(onActiveCommandsChange).toHaveBeenCalledWith(['bold']);
});
