import { entriesBefore, totalCents, type Habit } from './calendar';
import type { BankAccount, Entry, Institution } from './types';

export const SANDBOX_TRUST: Institution = {
  id: 'sandbox-trust',
  name: 'Sandbox Trust',
  domain: 'trust.example',
};
export const HARBOR_BANK: Institution = { id: 'harbor-bank', name: 'Harbor Bank', domain: 'harbor.example' };

function habit(
  dayOfMonth: number,
  payee: string,
  description: string,
  amount: number,
  more: Partial<Habit> = {},
): Habit {
  const key = `${payee.toLowerCase().replaceAll(' ', '-')}-${dayOfMonth}`;
  return { key, dayOfMonth, payee, description, amount, ...more };
}

const HOUSEHOLD = [
  habit(1, 'Alder Holdings', 'PAYROLL ALDER HOLDINGS SALARY', 9400),
  habit(4, 'Lakeside School', 'LAKESIDE SCHOOL TUITION', -2850),
  ...[6, 13, 20, 27].map((day) =>
    habit(day, 'Greenfield Market', 'GREENFIELD MARKET GROCERIES', -310, { spread: 0.35 }),
  ),
  habit(9, 'City Power', 'CITY POWER ELECTRIC UTILITY', -340, { spread: 0.3 }),
  // Two identical coffees on one day, which must stay two.
  habit(11, 'Corner Coffee', 'CORNER COFFEE', -4.5),
  habit(11, 'Corner Coffee', 'CORNER COFFEE', -4.5, { key: 'second-coffee' }),
  habit(16, 'Beacon Insurance', 'BEACON INSURANCE PREMIUM', -780),
  habit(22, 'Trattoria Nove', 'TRATTORIA NOVE RESTAURANT', -240, { spread: 0.5 }),
  habit(24, 'Bluejay Airlines', 'BLUEJAY AIRLINES', -4200, { spread: 0.4, everyMonths: 3 }),
  habit(28, 'Sandbox Trust', 'INTEREST PAYMENT', 96, { spread: 0.1 }),
  habit(28, 'Sandbox Trust', 'MONTHLY SERVICE FEE', -25, { key: 'service-fee' }),
  // Large and with no other side at this bank, so they come up for review.
  habit(18, 'Cedar Fund III', 'WIRE OUT CEDAR FUND III', -75_000, { everyMonths: 12, firstMonth: 8 }),
  habit(12, 'Birch Partners', 'WIRE IN BIRCH PARTNERS', 75_000, { everyMonths: 12, firstMonth: 2 }),
];

export const MONTHLY_INVESTMENT = 2000;
export const TO_BROKERAGE = [habit(2, 'Brokerage', 'TRANSFER TO BROKERAGE', -MONTHLY_INVESTMENT)];

const MORTGAGE_PRINCIPAL = habit(5, 'Mortgage', 'PRINCIPAL', 1450);
const CARD_PAYOFF = 1800;
export const TO_DEBTS = [
  habit(3, 'Elm Street Tenant', 'RENT 14 ELM STREET', 3100),
  habit(5, 'Harbor Bank', 'HARBOR BANK MORTGAGE PAYMENT', -3200),
  habit(25, 'Family card', 'CREDIT CARD PAYMENT', -CARD_PAYOFF),
];

const CARD = [
  habit(7, 'Harbor Books', 'HARBOR BOOKS', -86.4),
  habit(10, 'Summit Fuel', 'SUMMIT FUEL GAS STATION', -128.6),
  habit(15, 'Hotel Meridian', 'HOTEL MERIDIAN', -1240),
  habit(19, 'Oak Pharmacy', 'OAK PHARMACY', -345),
  habit(26, 'Harbor Bank', 'PAYMENT THANK YOU', CARD_PAYOFF),
];

function account(
  institution: Institution,
  name: string,
  openingDollars: number,
  entries: Entry[],
  today: number,
): BankAccount {
  return {
    id: `ACT-${name.toLowerCase().replaceAll(' ', '-')}`,
    institution,
    name,
    currency: 'USD',
    balanceCents: openingDollars * 100 + totalCents(entries),
    balanceDay: today,
    entries,
  };
}

export function checking(today: number, otherHabits: Habit[] = []): BankAccount {
  return account(
    SANDBOX_TRUST,
    'Checking',
    120_000,
    entriesBefore(today, [...HOUSEHOLD, ...otherHabits]),
    today,
  );
}

export function savings(today: number): BankAccount {
  const interest = habit(27, 'Harbor Bank', 'INTEREST PAYMENT', 610, { spread: 0.05 });
  return account(HARBOR_BANK, 'Savings', 180_000, entriesBefore(today, [interest]), today);
}

export function card(today: number): BankAccount {
  const posted = account(HARBOR_BANK, 'Family credit card', -1800, entriesBefore(today, CARD), today);
  const hold: Entry = {
    id: `HOLD-${today}`,
    day: today - 1,
    cents: -5000,
    description: 'SUMMIT FUEL AUTHORIZATION',
    payee: 'Summit Fuel',
    pending: true,
  };
  return { ...posted, entries: [...posted.entries, hold] };
}

/** Reported as a positive balance, as some banks do. */
export function mortgage(today: number): BankAccount {
  const repaid = totalCents(entriesBefore(today, [MORTGAGE_PRINCIPAL])) / 100;
  return account(HARBOR_BANK, 'Home mortgage', Math.max(0, 640_000 - repaid), [], today);
}

export function airMiles(today: number): BankAccount {
  return {
    ...account(HARBOR_BANK, 'Air miles', 84_200, [], today),
    currency: 'https://harbor.example/miles',
  };
}
