import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Searchbar } from 'react-native-paper';
import { usePalette } from '../../design-system/palette';
import { COMPACT_MAX_FONT_SCALE, radii, sizes } from '../../design-system/tokens';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  placeholder: string;
  /** The current search. It restores the text when the field mounts again. */
  initialText: string;
  /** Called with trimmed text after a pause in typing, so a keystroke re-renders only this field. */
  onSearch(search: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  placeholder,
  initialText,
  onSearch,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const [text, setText] = useState(initialText);
  const reportSearch = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => reportSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Searchbar
      value={text}
      onChangeText={setText}
      placeholder={placeholder}
      placeholderTextColor={palette.secondary}
      accessibilityLabel={placeholder}
      clearAccessibilityLabel="Clear search"
      autoFocus={autoFocus}
      autoCorrect={false}
      maxLength={100}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={{
        backgroundColor: palette.card,
        borderColor: palette.outline,
        borderWidth: sizes.hairline,
        borderRadius: radii.input,
      }}
      inputStyle={{ minHeight: sizes.control, color: palette.text }}
    />
  );
}
