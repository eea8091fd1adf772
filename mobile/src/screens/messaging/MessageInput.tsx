import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { usePermission } from '../../context/account';
import { AppText } from '../../design-system/AppText';
import { Row, useIsNarrow } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';
import {
  COMPACT_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../design-system/tokens';
import { Touchable } from '../../design-system/Touchable';
import { playSelectionHaptic } from '../../services/haptics';

const MAX_INPUT_HEIGHT = 132;

interface StatToggleProps {
  isStat: boolean;
  onChangeStat(isStat: boolean): void;
}

/** The system's switch is too large to sit inside the text field. */
function StatToggle({ isStat, onChangeStat }: StatToggleProps): ReactNode {
  const palette = usePalette();
  const isNarrow = useIsNarrow();
  const statColor = palette.hues[STATUS_HUES.stat].text;
  const trackStyle = isStat
    ? ({ alignItems: 'flex-end', backgroundColor: statColor, borderColor: statColor } as const)
    : { backgroundColor: palette.recessed, borderColor: palette.outline };
  return (
    <Touchable
      role="switch"
      label="STAT"
      aria-checked={isStat}
      style={[styles.toggle, !isNarrow && styles.wideToggle]}
      onPress={() => {
        playSelectionHaptic();
        onChangeStat(!isStat);
      }}
    >
      <AppText
        variant="caption"
        color={isStat ? STATUS_HUES.stat : 'secondary'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        STAT
      </AppText>
      <View style={[styles.track, trackStyle]}>
        <View
          style={[styles.thumb, { backgroundColor: isStat ? palette.card : palette.outline }]}
        />
      </View>
    </Touchable>
  );
}

interface MessageInputProps extends StatToggleProps {
  body: string;
  onChangeBody(body: string): void;
}

export function MessageInput({
  body,
  onChangeBody,
  isStat,
  onChangeStat,
}: MessageInputProps): ReactNode {
  const palette = usePalette();
  const canSendStat = usePermission('messages.sendStat');
  const borderColor = isStat ? palette.hues[STATUS_HUES.stat].text : palette.outline;
  return (
    <Row grow align="flex-end" style={[styles.field, { borderColor }]}>
      <TextInput
        multiline
        accessibilityLabel="Message"
        placeholder="Message"
        placeholderTextColor={palette.secondary}
        value={body}
        onChangeText={onChangeBody}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.input, { color: palette.text }, !body && styles.emptyInput]}
      />
      {canSendStat && <StatToggle isStat={isStat} onChangeStat={onChangeStat} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: sizes.hairline, borderRadius: radii.input },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    fontSize: typography.body.fontSize,
    textAlignVertical: 'top',
  },
  // Returns the field to one line as soon as a send clears it.
  emptyInput: { height: sizes.touchTarget },
  toggle: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.sm,
  },
  wideToggle: { flexDirection: 'row', gap: spacing.xs },
  track: {
    width: sizes.compactControl,
    padding: spacing.xxs,
    borderWidth: sizes.hairline,
    borderRadius: radii.round,
  },
  thumb: { width: spacing.lg, height: spacing.lg, borderRadius: radii.round },
});
