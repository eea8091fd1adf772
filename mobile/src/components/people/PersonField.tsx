import { formatEmployeeName } from '@hearthline/contracts/format';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { getDiscipline, usePersonList, type Person, type PersonType } from '../../hooks/people';
import { playSelectionHaptic } from '../../services/haptics';
import { FieldFrame } from '../form/FieldFrame';
import type { FieldBinding } from '../form/use-app-form';
import { ValueButton } from '../form/ValueBox';
import { PersonPickerSheet } from './PersonPickerSheet';

interface PersonFieldProps<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  label: string;
  hint?: string;
  /** Makes the field optional: the text of the choice that sets it to null, such as "Leave open". */
  noneLabel?: string;
}

function PersonField<Values extends FieldValues, Output>({
  personType,
  control,
  name,
  label,
  hint,
  noneLabel,
}: PersonFieldProps<Values, Output> & { personType: PersonType }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pickedPerson, setPickedPerson] = useState<Person | null>(null);
  const id: string | undefined = field.value || undefined;
  // An id that the form set, as opposed to one that the user picked, comes without a name.
  const needsLookup = id !== undefined && id !== pickedPerson?.id;
  const lookupQuery = usePersonList(personType, { id, limit: 1 }, needsLookup);
  const person = needsLookup ? lookupQuery.data?.[0] : pickedPerson;
  const personName = person
    ? formatEmployeeName(person.name, getDiscipline(person))
    : `Selected ${personType}`;
  const text = id ? personName : noneLabel;
  const placeholder = `Choose ${personType}`;

  function selectPerson(selectedPerson: Person | null): void {
    playSelectionHaptic();
    Keyboard.dismiss();
    setIsSheetOpen(false);
    setPickedPerson(selectedPerson);
    field.onChange(selectedPerson?.id ?? null);
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.invalid && !id ? `Choose the ${personType}` : fieldState.error?.message}
    >
      <ValueButton
        label={label}
        text={text}
        placeholder={placeholder}
        icon="account-search-outline"
        hasError={fieldState.invalid}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PersonPickerSheet
          personType={personType}
          title={label}
          selectedId={id}
          noneLabel={noneLabel}
          onSelect={selectPerson}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

/** Its value is an employee's id. */
export function EmployeeField<Values extends FieldValues, Output>(
  props: PersonFieldProps<Values, Output>,
): ReactNode {
  return <PersonField {...props} personType="employee" />;
}

/** Its value is a client's id. */
export function ClientField<Values extends FieldValues, Output>(
  props: PersonFieldProps<Values, Output>,
): ReactNode {
  return <PersonField {...props} personType="client" />;
}
