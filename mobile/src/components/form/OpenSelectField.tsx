import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SelectInput } from './SelectField';
import { TextField } from './TextField';
import type { FieldBinding } from './use-app-form';

const OTHER_OPTION = { value: 'Other…', label: 'Other…' };

interface OpenSelectFieldProps {
  label: string;
  /** The label of the text input that "Other…" reveals. */
  otherLabel: string;
  suggestions: readonly string[];
}

/** Text that is chosen from `suggestions`, or typed after choosing "Other…". */
export function OpenSelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  otherLabel,
  suggestions,
}: OpenSelectFieldProps & FieldBinding<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [initialValue] = useState<string>(field.value);
  const [isOther, setIsOther] = useState(false);
  const values = [...new Set([...suggestions, initialValue])].filter(Boolean);

  function selectValue(value: string): void {
    const isOtherSelected = value === OTHER_OPTION.value;
    setIsOther(isOtherSelected);
    field.onChange(isOtherSelected ? '' : value);
  }

  return (
    <>
      <SelectInput<string>
        label={label}
        options={[...values.map((value) => ({ value, label: value })), OTHER_OPTION]}
        value={isOther ? OTHER_OPTION.value : field.value}
        onChange={selectValue}
        error={isOther ? undefined : fieldState.error?.message}
      />
      {isOther && (
        <TextField control={control} name={name} label={otherLabel} returnKeyType="done" />
      )}
    </>
  );
}
