export { RootLayout as default } from '../src/components/navigation/RootLayout';
export { CrashScreen as ErrorBoundary } from '../src/screens/errors/CrashScreen';
