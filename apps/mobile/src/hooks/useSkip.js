export function useSkip() {
  return () => {};
}
