import type { Importer } from '../importer';

export const revenueImporter: Importer<unknown> | undefined = undefined;
