export function useTrack(): (event: { name: string; count?: number }) => void {
  return () => undefined;
}
