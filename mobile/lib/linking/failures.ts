import type { LinkErrorCode } from '@family-office/core/schemas/links';
import type { ApiError } from '@/lib/api/errors';

export interface FlowFailure {
  title: string;
  message: string;
  /** Whether the same token is worth sending again, or the user must sign in for another. */
  remedy: 'resend' | 'restart';
}

export const CANCELLED: FlowFailure = {
  title: 'Linking was cancelled',
  message: 'Nothing was shared, and nothing was added.',
  remedy: 'restart',
};

const UNREACHABLE: FlowFailure = {
  title: "Can't reach the server",
  message: 'Your token is kept below. Check the connection and try again.',
  remedy: 'resend',
};

const REFUSALS: Partial<Record<LinkErrorCode, Omit<FlowFailure, 'message'>>> = {
  link_session_expired: { title: 'Session expired', remedy: 'restart' },
  link_session_used: { title: 'This session is already used', remedy: 'restart' },
  link_token_invalid: { title: 'Check the token', remedy: 'restart' },
  link_token_used: { title: 'That token was already used', remedy: 'restart' },
  link_provider_down: { title: 'Provider unavailable', remedy: 'resend' },
  link_payment_required: { title: 'Payment needed', remedy: 'resend' },
};

export function describeFailure({ status, code, message }: ApiError): FlowFailure {
  if (status === 0) return UNREACHABLE;
  return { title: 'Linking did not finish', remedy: 'resend', ...REFUSALS[code as LinkErrorCode], message };
}
