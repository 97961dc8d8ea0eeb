import { hash } from 'node:crypto';
import type { IdMaker } from '@family-office/core/linking/model';

/** A version 8 UUID, so a row that is derived again is the same row to the views and groupings that name it. */
export const idOf: IdMaker = (ownerId, key) =>
  hash('sha256', `${ownerId} ${key}`).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

export const digestOf = (content: unknown): string =>
  hash('sha256', JSON.stringify(content), 'base64url').slice(0, 12);
