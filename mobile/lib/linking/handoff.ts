import { z } from 'zod';

const handoffSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('granted'), setupToken: z.string() }),
  z.object({ outcome: z.literal('cancelled') }),
]);

/** How the sandbox's pages say that the flow ended. The protocol itself has only a token to paste. */
export type Handoff = z.infer<typeof handoffSchema>;

export interface ProviderPageProps {
  url: string;
  /** Only the sandbox hands back. No other provider's page gets a channel to the app. */
  onHandoff?: (handoff: Handoff) => void;
}

/** Reads a page's message, and only if the page is on the origin where the flow began. */
export function readHandoff(message: unknown, senderUrl: string, flowUrl: string): Handoff | undefined {
  try {
    if (new URL(senderUrl).origin !== new URL(flowUrl).origin) return undefined;
    return handoffSchema.parse(JSON.parse(String(message)));
  } catch {
    return undefined;
  }
}
