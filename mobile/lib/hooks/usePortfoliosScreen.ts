import type { Invitation } from '@family-office/core/schemas/members';
import type { Portfolio } from '@family-office/core/schemas/portfolios';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { reportFailure } from '@/lib/api/reportFailure';
import { newId } from '@/lib/device/ids';
import {
  useAcceptInvitationMutation,
  useCreateSampleMutation,
  useDeclineInvitationMutation,
  useGetInvitationsQuery,
  useGetPortfoliosQuery,
} from '@/store/endpoints/portfolios';
import { useGetHomeQuery } from '@/store/endpoints/reports';
import { useAppSelector } from '@/store/hooks';
import { useEnterPortfolio } from './useEnterPortfolio';

interface PortfoliosController {
  /** The last used first. Undefined until loaded. */
  portfolios: Portfolio[] | undefined;
  lastUsedId: string | null;
  invitations: Invitation[];
  error: unknown;
  enter: (portfolio: Portfolio) => void;
  answering: boolean;
  accept: (invitation: Invitation) => void;
  decline: (invitation: Invitation) => void;
  makingSample: boolean;
  trySample: () => void;
}

export function usePortfoliosScreen(): PortfoliosController {
  const enter = useEnterPortfolio();
  const lastUsedId = useAppSelector((state) => state.session.habits.lastPortfolioId);
  const { currentData, error } = useGetPortfoliosQuery();
  const { currentData: invitations = [] } = useGetInvitationsQuery();
  const [acceptInvitation, accepting] = useAcceptInvitationMutation();
  const [declineInvitation, declining] = useDeclineInvitationMutation();
  const [createSample, sampling] = useCreateSampleMutation();
  // One key for the visit, so that trying again after a lost answer does not make a second sample.
  const [idempotencyKey] = useState(newId);

  const portfolios =
    currentData && [...currentData].sort((a, b) => Number(b.id === lastUsedId) - Number(a.id === lastUsedId));
  // The likeliest choice's Home loads while the user is still choosing.
  useGetHomeQuery(portfolios?.[0]?.id ?? skipToken);

  async function enterOnceMade(request: { unwrap(): Promise<Portfolio> }): Promise<void> {
    const answer = await reportFailure(request);
    if (answer) enter(answer.data);
  }

  return {
    portfolios,
    lastUsedId,
    invitations,
    error,
    enter,
    answering: accepting.isLoading || declining.isLoading,
    accept: ({ id }) => enterOnceMade(acceptInvitation(id)),
    decline: ({ id }) => reportFailure(declineInvitation(id)),
    makingSample: sampling.isLoading,
    trySample: () => enterOnceMade(createSample({ idempotencyKey })),
  };
}
