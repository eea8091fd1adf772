import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Switch } from 'react-native-paper';
import { AppText } from '../../design-system/AppText';
import { Column, Row } from '../../design-system/layout';
import { sizes } from '../../design-system/tokens';
import type { FieldBinding } from './use-app-form';

interface SwitchInputProps {
  label: string;
  hint?: string;
  disabled?: boolean;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchInput({
  label,
  hint,
  disabled,
  value,
  onChange,
}: SwitchInputProps): ReactNode {
  return (
    <Row gap="md" style={{ minHeight: sizes.touchTarget }}>
      <Column grow>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint ? (
          <AppText variant="label" color="secondary">
            {hint}
          </AppText>
        ) : null}
      </Column>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
      />
    </Row>
  );
}

type SwitchFieldProps = Omit<SwitchInputProps, 'value' | 'onChange'>;

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: SwitchFieldProps & FieldBinding<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchInput {...props} value={Boolean(field.value)} onChange={field.onChange} />;
}
