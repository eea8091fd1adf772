import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { RichEditor, type RichEditorProps } from 'react-native-pell-rich-editor';

/** The names of pell's actions. */
export type EditorCommand =
  'heading1' | 'heading2' | 'paragraph' | 'bold' | 'unorderedList' | 'orderedList';

export interface EditorHandle {
  runCommand(command: EditorCommand): void;
  /** With an empty `title`, the selected text becomes the link. */
  insertLink(title: string, url: string): void;
}

export interface EditorSurfaceProps {
  ref: Ref<EditorHandle>;
  label: string;
  placeholder: string;
  /** Applied once, on mount. */
  initialHtml: string;
  editorStyle: NonNullable<RichEditorProps['editorStyle']>;
  onChange(html: string): void;
  onFocusChange(isFocused: boolean): void;
  /** Receives the names of the commands in effect at the caret. */
  onActiveCommandsChange(commands: string[]): void;
}

/** An editable web view that fills its parent and scrolls by itself. */
export function EditorSurface({
  ref,
  label,
  placeholder,
  initialHtml,
  editorStyle,
  onChange,
  onFocusChange,
  onActiveCommandsChange,
}: EditorSurfaceProps): ReactNode {
  const editorRef = useRef<RichEditor>(null);
  const reportActiveCommands = useEffectEvent(onActiveCommandsChange);

  useEffect(() => {
    editorRef.current?.registerToolbar((items) =>
      reportActiveCommands(items.filter((item) => typeof item === 'string')),
    );
  }, []);

  useImperativeHandle(ref, () => ({
    runCommand(command) {
      editorRef.current?.focusContentEditor();
      editorRef.current?.sendAction(command, 'result');
    },
    insertLink: (title, url) => editorRef.current?.insertLink(title, url),
  }));

  return (
    <RichEditor
      ref={editorRef}
      accessibilityLabel={label}
      placeholder={placeholder}
      initialContentHTML={initialHtml}
      editorStyle={editorStyle}
      useContainer={false}
      autoCapitalize="sentences"
      autoCorrect
      onChange={onChange}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
    />
  );
}
