export { CrashScreen as ErrorBoundary } from '../features/launch/CrashScreen';
export { RootLayout as default } from '../features/launch/RootLayout';
