import type { AssetClass } from '@family-office/core/schemas/holdings';

/** Every name here is made up. */
export type SampleHolding = readonly [
  name: string,
  assetClass: AssetClass,
  startValue: number,
  strategy?: string,
];

export interface SampleAccount {
  name: string;
  institution: string;
  currency: string;
  advisor: string | null;
  region: string;
  heir?: string;
  /** A private holding is valued each quarter, and the others each month. */
  isPrivate?: boolean;
  holdings: readonly SampleHolding[];
}

const [AMERICAS, EUROPE] = ['Americas', 'Europe'];
const [NORTHGATE, LARKSPUR, ALDER] = ['Northgate', 'Larkspur Partners', 'Alder & Finch'];

export const SAMPLE_ACCOUNTS: readonly SampleAccount[] = [
  {
    name: 'Family checking',
    institution: 'Example Bank',
    currency: 'USD',
    advisor: null,
    region: AMERICAS,
    holdings: [
      ['Checking', 'cash', 420_000],
      ['Family card', 'other', -18_000],
    ],
  },
  {
    name: 'Core brokerage',
    institution: 'Example Securities',
    currency: 'USD',
    advisor: NORTHGATE,
    region: AMERICAS,
    holdings: [
      ['Brokerage cash', 'cash', 900_000],
      ['Broad Market Fund', 'equity', 3_100_000, 'Index'],
      ['Small Companies Fund', 'equity', 760_000, 'Index'],
      ['Emerging Markets Fund', 'equity', 640_000, 'Index'],
      ['Quillon Software', 'equity', 580_000, 'Growth'],
      ['Verdane Robotics', 'equity', 410_000, 'Growth'],
      ['Halcyra Therapeutics', 'equity', 290_000, 'Growth'],
      ['Orrery Semiconductors', 'equity', 470_000, 'Growth'],
      ['Tidewick Utilities', 'equity', 380_000, 'Income'],
      ['Marrow & Pine Foods', 'equity', 350_000, 'Income'],
      ['Copperline Rail', 'equity', 330_000, 'Value'],
      ['Stonebrook Insurance', 'equity', 300_000, 'Value'],
      ['Gold Bullion Fund', 'alternative', 520_000, 'Hedges'],
    ],
  },
  {
    name: 'Bond ladder',
    institution: 'Example Securities',
    currency: 'USD',
    advisor: LARKSPUR,
    region: AMERICAS,
    holdings: [
      ['Money market', 'cash', 610_000],
      ['Short Treasury Fund', 'fixed_income', 1_250_000, 'Preservation'],
      ['Long Treasury Fund', 'fixed_income', 700_000, 'Preservation'],
      ['Municipal Bond Fund', 'fixed_income', 1_100_000, 'Income'],
      ['Corporate Bond Fund', 'fixed_income', 820_000, 'Income'],
      ['Inflation-Linked Fund', 'fixed_income', 480_000, 'Hedges'],
    ],
  },
  {
    name: 'Zurich custody',
    institution: 'Beispiel Privatbank',
    currency: 'CHF',
    advisor: ALDER,
    region: EUROPE,
    holdings: [
      ['Franc deposit', 'cash', 380_000],
      ['Swiss Leaders Fund', 'equity', 880_000, 'Index'],
      ['Alpenquell Pharma', 'equity', 340_000, 'Value'],
      ['Zeitwerk Instruments', 'equity', 220_000, 'Growth'],
      ['Franc Bond Fund', 'fixed_income', 560_000, 'Preservation'],
      ['Macro Hedge Fund', 'alternative', 650_000, 'Hedges'],
    ],
  },
  {
    name: 'Euro portfolio',
    institution: 'Banque Exemple',
    currency: 'EUR',
    advisor: ALDER,
    region: EUROPE,
    holdings: [
      ['Euro deposit', 'cash', 540_000],
      ['Eurozone Equity Fund', 'equity', 1_020_000, 'Index'],
      ['Maison Orvelle', 'equity', 310_000, 'Growth'],
      ['Nordvik Wind', 'equity', 190_000, 'Growth'],
      ['Euro Government Fund', 'fixed_income', 620_000, 'Preservation'],
      ['Euro Credit Fund', 'fixed_income', 340_000, 'Income'],
    ],
  },
  {
    name: "Ada's trust",
    institution: 'Example Trust Company',
    currency: 'USD',
    advisor: LARKSPUR,
    region: AMERICAS,
    heir: 'Ada',
    holdings: [
      ["Ada's cash", 'cash', 90_000],
      ['World Equity Fund', 'equity', 940_000, 'Index'],
      ['Clean Energy Fund', 'equity', 210_000, 'Growth'],
      ['Core Bond Fund', 'fixed_income', 330_000, 'Income'],
    ],
  },
  {
    name: "Ben's trust",
    institution: 'Example & Sons',
    currency: 'GBP',
    advisor: NORTHGATE,
    region: EUROPE,
    heir: 'Ben',
    holdings: [
      ["Ben's cash", 'cash', 70_000],
      ['UK All-Share Fund', 'equity', 520_000, 'Index'],
      ['Global Dividend Fund', 'equity', 330_000, 'Income'],
      ['Gilt Fund', 'fixed_income', 260_000, 'Preservation'],
    ],
  },
  {
    name: 'US properties',
    institution: '',
    currency: 'USD',
    advisor: null,
    region: AMERICAS,
    isPrivate: true,
    holdings: [
      ['Property account', 'cash', 160_000],
      ['Family home', 'real_estate', 4_600_000],
      ['Lake house', 'real_estate', 1_350_000],
      ['Mill Street offices', 'real_estate', 3_200_000, 'Income'],
      ['Home mortgage', 'other', -2_300_000],
      ['Mill Street loan', 'other', -1_400_000],
    ],
  },
  {
    name: 'London flat',
    institution: '',
    currency: 'GBP',
    advisor: null,
    region: EUROPE,
    heir: 'Ben',
    isPrivate: true,
    holdings: [
      ['Letting account', 'cash', 25_000],
      ['Garden Square flat', 'real_estate', 1_150_000, 'Income'],
    ],
  },
  {
    name: 'Private funds',
    institution: '',
    currency: 'USD',
    advisor: LARKSPUR,
    region: AMERICAS,
    isPrivate: true,
    holdings: [
      ['Capital call reserve', 'cash', 1_500_000],
      ['Family business', 'private_equity', 3_400_000, 'Direct'],
      ['Buyout Fund IV', 'private_equity', 1_050_000, 'Buyout'],
      ['Buyout Fund V', 'private_equity', 300_000, 'Buyout'],
      ['Seed Ventures II', 'private_equity', 420_000, 'Venture'],
      ['Growth Ventures I', 'private_equity', 380_000, 'Venture'],
      ['Private Credit Fund', 'alternative', 600_000, 'Income'],
      ['Timberland Partnership', 'alternative', 450_000, 'Hedges'],
    ],
  },
  {
    name: 'Collections',
    institution: '',
    currency: 'EUR',
    advisor: null,
    region: EUROPE,
    heir: 'Ada',
    isPrivate: true,
    holdings: [
      ['Paintings', 'alternative', 720_000],
      ['Wine cellar', 'other', 110_000],
      ['Sailing boat', 'other', 240_000],
    ],
  },
];
