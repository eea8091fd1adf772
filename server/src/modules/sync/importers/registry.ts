import type { Importer } from '../importer';
import { availabilityImporter } from './availability';
import { clientImporter } from './clients';
import { credentialImporter } from './credentials';
import { employeeImporter } from './employees';
import { noteImporter } from './notes';
import { revenueImporter } from './revenue';
import { shiftImporter } from './shifts';

export const IMPORTERS: Importer<unknown>[] = [
  employeeImporter,
  clientImporter,
  shiftImporter,
  availabilityImporter,
  credentialImporter,
  noteImporter,
  revenueImporter,
];
