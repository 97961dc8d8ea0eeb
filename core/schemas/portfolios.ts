import { z } from 'zod';
import {
  createFields,
  currencySchema,
  idSchema,
  nameSchema,
  recordFields,
  timestampSchema,
  updateFields,
} from './common';

/** From the most rights to the fewest. */
export const ROLES = ['owner', 'editor', 'viewer'] as const;
export const roleSchema = z.enum(ROLES, 'Must be owner, editor or viewer');
export type Role = z.infer<typeof roleSchema>;

export const MAX_PORTFOLIO_NAME_LENGTH = 60;

const portfolioFields = { name: nameSchema(MAX_PORTFOLIO_NAME_LENGTH), baseCurrency: currencySchema };

export const portfolioSchema = z.object({
  ...recordFields,
  ...portfolioFields,
  createdBy: idSchema,
  createdAt: timestampSchema,
  role: roleSchema,
});
export type Portfolio = z.infer<typeof portfolioSchema>;

export const createPortfolioSchema = z.object({ ...createFields, ...portfolioFields });
export type CreatePortfolio = z.infer<typeof createPortfolioSchema>;

export const updatePortfolioSchema = z.object({ name: portfolioFields.name.optional(), ...updateFields });
