/** The ways text leaves the app. Each one is started by the owner. */
export interface Links {
  /** False when no app on the phone takes the link. */
  open(url: string): Promise<boolean>;
  /** Resolves the same whether the text was sent or not. */
  share(text: string): Promise<void>;
  copy(text: string): Promise<void>;
  print(html: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
