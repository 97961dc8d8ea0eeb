import { isCurrency } from '@family-office/core/money/currencies';
import {
  createPortfolioSchema,
  type CreatePortfolio,
  type Portfolio,
} from '@family-office/core/schemas/portfolios';
import { getLocales } from 'expo-localization';
import { useRef } from 'react';
import { errorMessage } from '@/lib/api/errors';
import { newId } from '@/lib/device/ids';
import { useSchemaForm, type SchemaForm } from '@/lib/forms/useSchemaForm';
import { useCreatePortfolioMutation } from '@/store/endpoints/portfolios';

interface NewPortfolio {
  form: SchemaForm<CreatePortfolio, CreatePortfolio>;
  creating: boolean;
  failure: string | undefined;
  create: () => void;
}

function localCurrency(): string {
  const code = getLocales()[0]?.currencyCode;
  return code && isCurrency(code) ? code : 'USD';
}

export function useNewPortfolio(onCreated: (portfolio: Portfolio) => void): NewPortfolio {
  const form = useSchemaForm(createPortfolioSchema, { name: '', baseCurrency: localCurrency() });
  const [createPortfolio, { isLoading, error }] = useCreatePortfolioMutation();
  // The same values get the same key, so a second tap, or a retry after a lost answer, makes one portfolio.
  const keys = useRef<Record<string, string>>({});

  const create = form.handleSubmit(async (portfolio) => {
    const idempotencyKey = (keys.current[JSON.stringify(portfolio)] ??= newId());
    const { data } = await createPortfolio({ portfolio, idempotencyKey });
    if (data) onCreated(data);
  });

  return { form, creating: isLoading, failure: error && errorMessage(error), create: () => void create() };
}
