import type { Importer } from '../importer';
import { availabilityImporter } from './availability';
import { clientImporter } from './clients';
import { employeeImporter } from './employees';
import { credentialImporter } from './credentials';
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
].filter((importer) => importer !== undefined);
