export { SignedInLayout as default } from '../../src/components/navigation/SignedInLayout';

// A screen opened by a link gets the drawer beneath it, so Back has somewhere to go.
export const unstable_settings = { anchor: '(drawer)' };
