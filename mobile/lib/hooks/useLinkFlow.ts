import { completeLinkSchema, type LinkSession, type SyncProgress } from '@family-office/core/schemas/links';
import { router, useNavigation, type Href } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { errorMessage, toApiError } from '@/lib/api/errors';
import { useSchemaForm, type SchemaForm } from '@/lib/forms/useSchemaForm';
import { CANCELLED, describeFailure, type FlowFailure } from '@/lib/linking/failures';
import type { Handoff } from '@/lib/linking/handoff';
import { showToast } from '@/lib/toast';
import {
  useCompleteLinkMutation,
  useGetLinkSessionQuery,
  useLazyGetLinkSessionQuery,
  useStartLinkSessionMutation,
} from '@/store/endpoints/links';
import { PROGRESS_POLL_MS } from './useLink';
import { usePortfolio } from './usePortfolio';

const tokenSchema = completeLinkSchema.pick({ setupToken: true });
type TokenValues = { setupToken: string };

interface LinkFlow {
  session: LinkSession | undefined;
  startError: unknown;
  restart: () => void;
  form: SchemaForm<TokenValues, TokenValues>;
  submit: () => void;
  hearHandoff: (handoff: Handoff) => void;
  importing: boolean;
  progress: SyncProgress | null;
  failure: FlowFailure | undefined;
}

export function useLinkFlow(relinkId: string | undefined): LinkFlow {
  const portfolioId = usePortfolio().id;
  const navigation = useNavigation();
  const form = useSchemaForm(tokenSchema, { setupToken: '' });
  const [startSession, { data: session, error: startError }] = useStartLinkSessionMutation();
  const [complete] = useCompleteLinkMutation();
  const [askSession] = useLazyGetLinkSessionQuery();
  const [importing, setImporting] = useState(false);
  const [failure, setFailure] = useState<FlowFailure>();
  const sending = useRef(false);
  const sessionId = session?.sessionId ?? '';
  const polled = useGetLinkSessionQuery(sessionId, { skip: !importing, pollingInterval: PROGRESS_POLL_MS });

  const restart = useCallback(() => {
    setFailure(undefined);
    void startSession({ portfolioId, relinkId });
  }, [startSession, portfolioId, relinkId]);
  useEffect(restart, [restart]);

  async function send({ setupToken }: TokenValues): Promise<void> {
    // A token works once, so a second tap must not send it again.
    if (sending.current) return;
    sending.current = true;
    setFailure(undefined);
    setImporting(true);
    const { data, error } = await complete({ sessionId, setupToken });
    // The answer may have been lost after the token was claimed. The session knows.
    const linkId = data?.link.id ?? (await askSession(sessionId)).data?.linkId;
    if (linkId) {
      if (navigation.isFocused()) return showOutcome(linkId, relinkId);
      const action = { label: 'Review', onPress: () => router.push(summaryOf(linkId)) };
      return showToast({ message: 'Your link is set up.', action });
    }
    sending.current = false;
    setImporting(false);
    setFailure(describeFailure(toApiError(error)));
    if (!navigation.isFocused())
      showToast({ message: `Linking did not finish. ${errorMessage(error)}`, tone: 'error' });
  }
  const submit = form.handleSubmit(send);

  function hearHandoff(handoff: Handoff): void {
    if (handoff.outcome === 'cancelled') return setFailure(CANCELLED);
    form.setValue('setupToken', handoff.setupToken);
    void submit();
  }

  const progress = polled.currentData?.progress ?? null;
  return { session, startError, restart, form, submit, hearHandoff, importing, progress, failure };
}

const summaryOf = (linkId: string): Href => ({
  pathname: '/links/[linkId]',
  params: { linkId, review: '1' },
});

function showOutcome(linkId: string, relinkId: string | undefined): void {
  // A re-link may have begun on that very screen, which should not then be stacked twice.
  if (relinkId) router.dismissTo(summaryOf(linkId));
  else router.replace(summaryOf(linkId));
}
