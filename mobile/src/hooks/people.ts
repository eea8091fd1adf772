import { directoryRoutes } from '@hearthline/contracts/directory/routes';
import type { Client, Employee } from '@hearthline/contracts/directory/schemas';
import { useApiList, type ListQuery } from './api';

export type PersonType = 'employee' | 'client';
export type Person = Employee | Client;

interface PersonFilter {
  search?: string;
  id?: string;
  /** `inactive` also stands for a discharged client. */
  status?: 'active' | 'inactive';
  limit?: number;
}

/** Employees or clients by name. The rows stay while the next search loads. */
export function usePersonList(
  personType: PersonType,
  filter: PersonFilter,
  enabled = true,
): ListQuery<Person> {
  const query = { ...filter, search: filter.search || undefined };
  const keepsPreviousData = Boolean(filter.search);
  const employeeQuery = useApiList(
    directoryRoutes.listEmployees,
    { query },
    { enabled: enabled && personType === 'employee', keepsPreviousData },
  );
  const clientQuery = useApiList(
    directoryRoutes.listClients,
    { query: { ...query, status: query.status === 'inactive' ? 'discharged' : query.status } },
    { enabled: enabled && personType === 'client', keepsPreviousData },
  );
  return personType === 'employee' ? employeeQuery : clientQuery;
}

export function getDiscipline(person: Person): string | null {
  return 'discipline' in person ? person.discipline : null;
}
