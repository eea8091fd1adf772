import type { ColumnMapping, ImportPreview } from '@hearthline/contracts/sync/schemas';
import { useState, type ReactNode } from 'react';
import { SelectInput } from '../../components/form/SelectField';
import { ContentCard } from '../../components/shared/ContentCard';
import { RowButton } from '../../components/shared/RowButton';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import { spacing } from '../../design-system/tokens';

const NO_COLUMN = '';

interface ColumnMappingCardProps {
  preview: Pick<ImportPreview, 'headers' | 'fields'>;
  onChange(changes: ColumnMapping): void;
}

export function ColumnMappingCard({
  preview: { headers, fields },
  onChange,
}: ColumnMappingCardProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const options = [
    { value: NO_COLUMN, label: 'Not in this file' },
    ...headers.map((header) => ({ value: header, label: header })),
  ];
  const unusedHeaders = headers.filter(
    (header) => !fields.some((field) => field.header === header),
  );

  /** A column holds one field, so choosing it takes it from the field that had it. */
  function chooseColumn(key: string, header: string): void {
    const previousField = fields.find((field) => field.header === header);
    onChange({ ...(previousField && { [previousField.key]: null }), [key]: header || null });
  }

  return (
    <ContentCard
      title="Columns"
      accessory={
        <RowButton
          label={isEditing ? 'Done' : 'Edit'}
          accessibilityLabel={isEditing ? 'Finish editing columns' : 'Edit columns'}
          onPress={() => setIsEditing(!isEditing)}
        />
      }
    >
      {fields.map(({ key, label, header, sampleValue, isMissing }) => {
        if (isEditing || isMissing) {
          return (
            <SelectInput
              key={key}
              label={label}
              options={options}
              value={header ?? NO_COLUMN}
              hint={sampleValue ? `For example: ${sampleValue}` : undefined}
              error={isMissing ? 'Choose the column that holds this' : undefined}
              onChange={(chosen) => chooseColumn(key, chosen)}
            />
          );
        }
        return header ? (
          <Row key={key} accessible align="flex-start" wrap style={{ columnGap: spacing.md }}>
            <AppText color="secondary">{label}</AppText>
            <Column style={{ flexGrow: 1, maxWidth: '100%' }}>
              <AppText variant="bodyStrong" align="right">
                {header}
              </AppText>
              {sampleValue ? (
                <AppText variant="caption" color="secondary" align="right" numberOfLines={1}>
                  {sampleValue}
                </AppText>
              ) : null}
            </Column>
          </Row>
        ) : null;
      })}
      {unusedHeaders.length > 0 && (
        <AppText variant="label" color="secondary">
          Not imported or stored: {unusedHeaders.join(', ')}
        </AppText>
      )}
    </ContentCard>
  );
}
