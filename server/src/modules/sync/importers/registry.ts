import type { Importer } from '../importer';
import { clientImporter } from './clients';
import { employeeImporter } from './employees';
import { shiftImporter } from './shifts';

export const IMPORTERS: Importer<unknown>[] = [employeeImporter, clientImporter, shiftImporter];
