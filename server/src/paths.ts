// This file and the bundles in dist/ are both one level below server/, so the URL suits both.
export const MIGRATIONS_DIRECTORY_URL = new URL('../migrations/', import.meta.url);
