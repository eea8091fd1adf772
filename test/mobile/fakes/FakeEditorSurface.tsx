import { useState } from 'react';
import { TextInput } from 'react-native';

/** Edits the HTML as text. Like the real editor, it reads `initialHtml` only on mount. */
export function FakeEditorSurface({ label, initialHtml, onChange }) {
  const [html, setHtml] = useState(initialHtml);
  return (
    <TextInput
      aria-label={label}
      value={html}
      onChangeText={(text) => {
        setHtml(text);
        onChange(text);
      }}
    />
  );
}
