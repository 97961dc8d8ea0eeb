import { currencySchema } from '@family-office/core/schemas/common';
import { benchmarkSymbolSchema } from '@family-office/core/schemas/marketData';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { BenchmarkCurrencyField } from '@/components/DataFields/BenchmarkCurrencyField';
import { Choices } from '@/components/Fields/ChoiceField';
import { TextField } from '@/components/Fields/TextField';
import { Button } from '@/components/Kit/Button';
import type { ApiError } from '@/lib/api/errors';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useRecords } from '@/lib/hooks/useRecords';
import type { ImportAnswers } from '@/store/imports/slice';

const DATE_ORDERS = [
  { value: 'dmy', label: 'Day first: 31/12' },
  { value: 'mdy', label: 'Month first: 12/31' },
] as const;

const DECIMAL_MARKS = [
  { value: 'point', label: 'A point: 0.5' },
  { value: 'comma', label: 'A comma: 0,5' },
] as const;

export interface Answering {
  answers: ImportAnswers;
  answer: (added: ImportAnswers) => void;
}

const seriesSchema = z.object({ symbol: benchmarkSymbolSchema, currency: currencySchema.nullable() });

/** The server names the parameter that it lacks among an error's fields. */
export const isQuestion = ({ fields = {} }: ApiError): boolean =>
  ['dateOrder', 'decimalMark', 'symbol'].some((name) => name in fields);

/** What the file itself does not say. An answered question stays, so that the answer can be changed. */
export function FormatQuestions({ answers, answer, error }: Answering & { error?: ApiError }): ReactElement {
  const asks = (name: keyof ImportAnswers): boolean => error?.fields?.[name] !== undefined;
  return (
    <>
      {(asks('dateOrder') || answers.dateOrder) && (
        <Choices
          label="How are its dates written?"
          hint={asks('dateOrder') ? error?.message : undefined}
          options={DATE_ORDERS}
          value={answers.dateOrder}
          onChange={(dateOrder) => answer({ dateOrder })}
        />
      )}
      {(asks('decimalMark') || answers.decimalMark) && (
        <Choices
          label="What comes before its decimals?"
          hint={asks('decimalMark') ? error?.message : undefined}
          options={DECIMAL_MARKS}
          value={answers.decimalMark}
          onChange={(decimalMark) => answer({ decimalMark })}
        />
      )}
      {asks('symbol') && <SeriesQuestion answer={answer} />}
    </>
  );
}

function SeriesQuestion({ answer }: Pick<Answering, 'answer'>): ReactElement {
  const { control, handleSubmit } = useSchemaForm(seriesSchema, { symbol: '', currency: null });
  const symbols = useRecords('benchmarks').rows.map(({ symbol }) => symbol);
  return (
    <>
      <TextField
        control={control}
        name="symbol"
        label="Symbol"
        hint="The file does not say which index this is."
        placeholder="SPX"
        autoCapitalize="characters"
        autoCorrect={false}
        suggestions={symbols}
      />
      <BenchmarkCurrencyField control={control} name="currency" />
      <Button
        label="Preview"
        onPress={handleSubmit(({ symbol, currency }) => answer({ symbol, currency: currency ?? undefined }))}
      />
    </>
  );
}
