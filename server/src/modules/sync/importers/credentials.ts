import type { Importer } from '../importer';

export const credentialImporter: Importer<unknown> | undefined = undefined;
