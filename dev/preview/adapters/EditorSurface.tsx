import type { EditorSurfaceProps } from '@hearthline/mobile/src/device/EditorSurface';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { createHTML } from 'react-native-pell-rich-editor';

type EditorMessage =
  | { type: 'CONTENT_CHANGE'; data: string }
  | { type: 'SELECTION_CHANGE'; data: unknown[] }
  | { type: 'CONTENT_FOCUSED' | 'CONTENT_BLUR' };

/** Runs pell's own editor page in an iframe, where the phone uses a web view. */
export function EditorSurface({ ref, ...props }: EditorSurfaceProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [pageHtml] = useState<string>(() =>
    createHTML({ ...props.editorStyle, useContainer: false }),
  );

  function sendAction(type: string, name: string, data?: unknown): void {
    frameRef.current?.contentWindow?.postMessage(JSON.stringify({ type, name, data }), '/');
  }

  const receiveMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source !== frameRef.current?.contentWindow) return;
    const message = JSON.parse(event.data) as EditorMessage;
    if (message.type === 'CONTENT_CHANGE') props.onChange(message.data);
    if (message.type === 'CONTENT_FOCUSED') props.onFocusChange(true);
    if (message.type === 'CONTENT_BLUR') props.onFocusChange(false);
    if (message.type === 'SELECTION_CHANGE')
      props.onActiveCommandsChange(message.data.filter((item) => typeof item === 'string'));
  });

  useEffect(() => {
    window.addEventListener('message', receiveMessage);
    return () => window.removeEventListener('message', receiveMessage);
  }, []);

  useImperativeHandle(ref, () => ({
    runCommand: (command) => sendAction(command, 'result'),
    insertLink: (title, url) => sendAction('link', 'result', { title, url }),
  }));

  return (
    <iframe
      ref={frameRef}
      title={props.label}
      srcDoc={pageHtml}
      style={{ flex: 1, minHeight: 0, border: 0 }}
      onLoad={() => {
        sendAction('content', 'setHtml', props.initialHtml);
        sendAction('content', 'setPlaceholder', props.placeholder);
      }}
    />
  );
}
