import { useMemo, useRef, useState, type ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useCardStyle } from '../../../components/shared/ContentCard';
import { useAdapters } from '../../../context/environment';
import { Icon, type IconName } from '../../../design-system/Icon';
import { Column, Row } from '../../../design-system/layout';
import { usePalette } from '../../../design-system/palette';
import { radii, sizes } from '../../../design-system/tokens';
import { Touchable } from '../../../design-system/Touchable';
import type {
  EditorCommand,
  EditorHandle,
  EditorSurfaceProps,
} from '../../../device/EditorSurface';
import { playSelectionHaptic } from '../../../services/haptics';
import { buildEditorStyle } from './editor-style';
import { LinkSheet } from './LinkSheet';

const FORMAT_TOOLS: { command: EditorCommand; icon: IconName; label: string }[] = [
  { command: 'heading1', icon: 'format-header-1', label: 'Heading' },
  { command: 'heading2', icon: 'format-header-2', label: 'Subheading' },
  { command: 'bold', icon: 'format-bold', label: 'Bold' },
  { command: 'unorderedList', icon: 'format-list-bulleted', label: 'Bulleted list' },
  { command: 'orderedList', icon: 'format-list-numbered', label: 'Numbered list' },
];

interface ToolButtonProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  onPress(): void;
}

function ToolButton({ icon, label, isActive, onPress }: ToolButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={{
        flex: 1,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.input,
        backgroundColor: isActive ? palette.primary : undefined,
      }}
    >
      <Icon name={icon} size="lg" color={isActive ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

type RichTextEditorProps = Pick<
  EditorSurfaceProps,
  'label' | 'placeholder' | 'initialHtml' | 'onChange' | 'onFocusChange'
> & {
  /** A change loads the editor's page again, with the current `initialHtml`. */
  surfaceKey: string;
};

export function RichTextEditor({ surfaceKey, ...surfaceProps }: RichTextEditorProps): ReactNode {
  const { EditorSurface } = useAdapters();
  const palette = usePalette();
  const cardStyle = useCardStyle();
  const { fontScale } = useWindowDimensions();
  const editorRef = useRef<EditorHandle>(null);
  const [activeCommands, setActiveCommands] = useState<string[]>([]);
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  // Android's web view applies the system's font scale by itself.
  const editorStyle = useMemo(
    () => buildEditorStyle(palette, Platform.OS === 'android' ? 1 : fontScale),
    [palette, fontScale],
  );

  function toggleFormat(command: EditorCommand): void {
    playSelectionHaptic();
    // The other commands undo themselves when repeated; a heading does not.
    const isActiveHeading = command.startsWith('heading') && activeCommands.includes(command);
    editorRef.current?.runCommand(isActiveHeading ? 'paragraph' : command);
  }

  function insertLink(title: string, url: string): void {
    setIsLinkSheetOpen(false);
    editorRef.current?.insertLink(title, url);
  }

  return (
    <Column grow style={cardStyle}>
      <Row role="toolbar" padding="xs" style={{ backgroundColor: palette.recessed }}>
        {FORMAT_TOOLS.map(({ command, ...tool }) => (
          <ToolButton
            key={command}
            {...tool}
            isActive={activeCommands.includes(command)}
            onPress={() => toggleFormat(command)}
          />
        ))}
        <ToolButton icon="link-variant" label="Link" onPress={() => setIsLinkSheetOpen(true)} />
      </Row>
      <EditorSurface
        key={surfaceKey}
        {...surfaceProps}
        ref={editorRef}
        editorStyle={editorStyle}
        onActiveCommandsChange={setActiveCommands}
      />
      {isLinkSheetOpen && (
        <LinkSheet onInsert={insertLink} onDismiss={() => setIsLinkSheetOpen(false)} />
      )}
    </Column>
  );
}
