import * as v from 'valibot';
import { createIdentifierSchema } from './fields';
import type { Language } from './language';

/** The numbers at the bottom of a cheque. Leading zeros are significant, and a short number is never padded. */
export const bankAccountSchema = v.object({
  institution: createIdentifierSchema(/^\d{3}$/, 'institution_invalid'),
  transit: createIdentifierSchema(/^\d{5}$/, 'transit_invalid'),
  accountNumber: createIdentifierSchema(/^\d{7,12}$/, 'account_number_invalid'),
});

/** The only form of a bank account that the server returns to a member. */
export const maskedBankAccountSchema = v.object({
  institution: v.string(),
  transit: v.string(),
  accountLast4: v.string(),
});

export type BankAccount = v.InferOutput<typeof bankAccountSchema>;
export type MaskedBankAccount = v.InferOutput<typeof maskedBankAccountSchema>;

const INSTITUTION_NAMES: Record<string, Record<Language, string>> = {
  '001': { en: 'BMO Bank of Montreal', fr: 'BMO Banque de Montréal' },
  '002': { en: 'Scotiabank', fr: 'Banque Scotia' },
  '003': { en: 'RBC Royal Bank', fr: 'RBC Banque Royale' },
  '004': { en: 'TD Canada Trust', fr: 'TD Canada Trust' },
  '006': { en: 'National Bank of Canada', fr: 'Banque Nationale du Canada' },
  '010': { en: 'CIBC', fr: 'CIBC' },
  '016': { en: 'HSBC Bank Canada', fr: 'Banque HSBC Canada' },
  '030': { en: 'Canadian Western Bank', fr: 'Banque canadienne de l’Ouest' },
  '039': { en: 'Laurentian Bank', fr: 'Banque Laurentienne' },
  '219': { en: 'ATB Financial', fr: 'ATB Financial' },
  '307': { en: 'ICBC (Canada)', fr: 'ICBC (Canada)' },
  '308': { en: 'Bank of China (Canada)', fr: 'Banque de Chine (Canada)' },
  '310': { en: 'First Nations Bank of Canada', fr: 'Banque des Premières Nations du Canada' },
  '326': { en: 'PC Financial', fr: 'Services financiers le Choix du Président' },
  '338': { en: 'Canadian Tire Bank', fr: 'Banque Canadian Tire' },
  '340': { en: 'ICICI Bank Canada', fr: 'Banque ICICI du Canada' },
  '509': { en: 'Canada Trust Company', fr: 'Société Canada Trust' },
  '540': { en: 'Manulife Bank', fr: 'Banque Manuvie' },
  '608': { en: 'Alterna Bank', fr: 'Banque Alterna' },
  '614': { en: 'Tangerine', fr: 'Tangerine' },
  '618': { en: 'B2B Bank', fr: 'B2B Banque' },
  '621': { en: 'Peoples Trust', fr: 'Fiducie Peoples' },
  '623': { en: 'EQ Bank', fr: 'Banque EQ' },
  '703': { en: 'Wealthsimple', fr: 'Wealthsimple' },
  '809': {
    en: 'Central 1 credit unions (British Columbia)',
    fr: 'Coopératives de crédit Central 1 (Colombie-Britannique)',
  },
  '815': { en: 'Desjardins', fr: 'Desjardins' },
  '819': { en: 'Caisses populaires (Manitoba)', fr: 'Caisses populaires (Manitoba)' },
  '828': { en: 'Central 1 credit unions (Ontario)', fr: 'Coopératives de crédit Central 1 (Ontario)' },
  '829': { en: 'Desjardins', fr: 'Desjardins' },
  '837': { en: 'Meridian Credit Union', fr: 'Meridian Credit Union' },
  '839': { en: 'Atlantic credit unions', fr: 'Coopératives de crédit de l’Atlantique' },
  '842': { en: 'Alterna Savings', fr: 'Caisse Alterna' },
  '865': { en: 'UNI (Caisses populaires acadiennes)', fr: 'UNI Coopération financière' },
  '879': { en: 'Manitoba credit unions', fr: 'Coopératives de crédit du Manitoba' },
  '889': { en: 'Saskatchewan credit unions', fr: 'Coopératives de crédit de la Saskatchewan' },
  '899': { en: 'Alberta credit unions', fr: 'Coopératives de crédit de l’Alberta' },
};

export function maskBankAccount({ institution, transit, accountNumber }: BankAccount): MaskedBankAccount {
  return { institution, transit, accountLast4: accountNumber.slice(-4) };
}

/** The table is not exhaustive, so an unknown `institution` deserves a warning and not a refusal. */
export function findInstitutionName(institution: string, language: Language): string | undefined {
  return INSTITUTION_NAMES[institution]?.[language];
}

/** `Desjardins ···· 4821`, with the institution's number when its name is unknown. */
export function formatBankAccount({ institution, accountLast4 }: MaskedBankAccount, language: Language): string {
  return `${findInstitutionName(institution, language) ?? institution} ····\u00a0${accountLast4}`;
}
