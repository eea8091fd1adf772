import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { describePerson } from '../../components/people/PersonPickerSheet';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { RecordRow } from '../../components/shared/RecordRow';
import { RoundButton } from '../../components/shared/RoundButton';
import type { StatusTagProps } from '../../components/shared/StatusTag';
import { STATUS_HUES } from '../../design-system/status-hues';
import type { Person } from '../../hooks/people';
import { usePhoneCall } from '../../hooks/phone-call';

export function getPersonTag(person: Person): StatusTagProps & { isActive: boolean } {
  const isEmployee = 'active' in person;
  const isActive = isEmployee ? person.active : person.status === 'active';
  if (isActive) return { isActive, label: 'Active', hue: STATUS_HUES.valid };
  return { isActive, label: isEmployee ? 'Inactive' : 'Discharged', hue: STATUS_HUES.inactive };
}

export const PersonRow = memo(function PersonRow({ person }: { person: Person }): ReactNode {
  const placeCall = usePhoneCall();
  const { isActive, ...tag } = getPersonTag(person);
  const isEmployee = 'phone' in person;
  const phone = isEmployee && isActive ? person.phone : null;
  return (
    <RecordRow
      leading={<InitialsAvatar name={person.name} hue={isActive ? 'indigo' : 'slate'} />}
      title={person.name}
      subtitle={describePerson(person)}
      tag={isActive ? undefined : tag}
      action={
        phone ? (
          <RoundButton
            icon="phone-outline"
            label={`Call ${person.name}`}
            onPress={() => placeCall(phone)}
          />
        ) : null
      }
      onPress={() => router.push(`/${isEmployee ? 'employees' : 'clients'}/${person.id}`)}
    />
  );
});
