export { BackupScreen as default } from '@/components/backup/backup-screen';
export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';
