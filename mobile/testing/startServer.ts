import { startStandIn } from '../../e2e/support/standIn';

declare global {
  var stopStandIn: (() => Promise<void>) | undefined;
}

export default async function startServer(): Promise<void> {
  globalThis.stopStandIn = await startStandIn();
}
