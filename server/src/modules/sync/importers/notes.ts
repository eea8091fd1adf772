import type { Importer } from '../importer';

export const noteImporter: Importer<unknown> | undefined = undefined;
