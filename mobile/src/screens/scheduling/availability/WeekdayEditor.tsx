import { WEEKDAY_NAMES } from '@hearthline/contracts/scheduling/labels';
import type { ReactNode } from 'react';
import { RoundButton } from '../../../components/shared/RoundButton';
import { AppText } from '../../../design-system/AppText';
import { Column, Row, SplitRow } from '../../../design-system/layout';
import { spacing } from '../../../design-system/tokens';

interface WeekdayEditorProps {
  weekday: number;
  canAdd: boolean;
  onAdd(): void;
  /** One element per block. */
  children: ReactNode[];
}

export function WeekdayEditor({ weekday, canAdd, onAdd, children }: WeekdayEditorProps): ReactNode {
  const weekdayName = WEEKDAY_NAMES[weekday];
  return (
    <Column padding="sm" style={{ paddingLeft: spacing.lg }}>
      <Row gap="md">
        <SplitRow grow>
          <AppText variant="bodyStrong">{weekdayName}</AppText>
          {children.length === 0 && (
            <AppText variant="label" color="secondary">
              Unavailable
            </AppText>
          )}
        </SplitRow>
        <RoundButton
          icon="plus"
          label={`Add hours on ${weekdayName}`}
          disabled={!canAdd}
          onPress={onAdd}
        />
      </Row>
      {children}
    </Column>
  );
}
