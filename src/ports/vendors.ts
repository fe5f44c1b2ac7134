import type { ImageSourcePropType } from 'react-native';
import type { Language } from '../domain/model';
import type { BillingStatus } from '../domain/plan';
import type { UsageBatch } from '../domain/usage';

/**
 * Each call resolves to the status that follows it, so a refusal is an answer without `pro`.
 * A call rejects only when it could not run, and the last answer then stands.
 */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  startTrial(): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
  /** For a store that announces renewals and refunds. Returns a function that stops listening. */
  onChange?(listener: () => void): () => void;
}

export interface Ad {
  image: ImageSourcePropType;
  title: string;
  text: string;
}

export interface Ads {
  /** Null when there is nothing to show. */
  loadBanner(language: Language): Promise<Ad | null>;
}

export interface Analytics {
  /** Until this resolves the events stay queued, and may come again under the same ids. */
  send(batch: UsageBatch): Promise<void>;
}

/** The only parts that use a network. The app works with any of them absent, failing or hanging. */
export interface Vendors {
  billing?: Billing;
  ads?: Ads;
  analytics?: Analytics;
}
