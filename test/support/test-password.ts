export const TEST_PASSWORD = 'lantern-orchard-velvet';
