import { expect, test } from 'vitest';
import { startApi } from '@/testing/api';

const api = await startApi();

test('a repeated create makes one portfolio', async () => {
  const { post, read, put } = await api.signIn();
  const send = () => post('/portfolios', { name: 'A', baseCurrency: 'usd' }, { idempotencyKey: 'k' });
  const [first, second] = await Promise.all([send(), send()]);
  expect(first.status).toBe(201);
  expect(second.body).toEqual(first.body);
  expect((await read('/portfolios')).items).toEqual([first.body]);
  expect((await put(`/portfolios/${first.body.id}`, { name: 'B', baseVersion: 0 })).body.conflict).toBe(true);
  const { viewer, outsider, portfolioId } = await api.family();
  expect((await viewer.delete(`/portfolios/${portfolioId}`)).status).toBe(403);
  expect((await outsider.delete(`/portfolios/${portfolioId}`)).status).toBe(404);
});
