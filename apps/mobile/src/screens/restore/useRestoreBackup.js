export function useRestoreBackup() {
  return () => {};
}
