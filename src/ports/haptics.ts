export interface Haptics {
  play(kind: 'saved' | 'refused' | 'picked'): void;
}
