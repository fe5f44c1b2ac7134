import * as v from 'valibot';
import { LIMITED } from './plan';
import type { Stamp } from './time';

/** Everything the app may report about its use. No field takes free text. */
export const usageEventSchema = v.variant('name', [
  v.object({ name: v.literal('appointment_created'), count: v.number() }),
  v.object({ name: v.literal('voice_parse_failed') }),
  v.object({ name: v.literal('limit_hit'), limit: v.picklist(LIMITED) }),
  v.object({ name: v.literal('upgrade_started') }),
]);

export type UsageEvent = v.InferOutput<typeof usageEventSchema>;

export interface UsageBatch {
  /** Random, and tied to nothing else about the phone or the shop. */
  deviceId: string;
  events: (UsageEvent & { id: string; at: Stamp })[];
}
