export { FailureScreen as ErrorBoundary } from '@/components/shell/FailureScreen';
export { RootLayout as default } from '@/components/shell/RootLayout';
