import type { BenefitCode, RejectionReason } from '@tandem/core';

export const PATIENT_NAMES = { camille: 'Camille Tremblay', noor: 'Noor Haddad', leo: 'Léo Tremblay' };

export interface DemoService {
  providerName: string;
  address: string;
  /** The line item on the receipt. */
  description: string;
  /** `null` for an expense that only the HSA pays. */
  benefitCode: BenefitCode | null;
}

export interface DemoClaim {
  daysAgo: number;
  service: DemoService;
  patient: keyof typeof PATIENT_NAMES;
  amountCents: number;
  otherPlanPaidCents?: number;
  outcome:
    | 'submitted'
    | 'withdrawn'
    | 'documentsRequested'
    | 'paid'
    | 'paidWithRemainder'
    | 'billedByCard'
    | { rejectionReason: RejectionReason };
}

function defineService(
  providerName: string,
  address: string,
  description: string,
  benefitCode: BenefitCode | null,
): DemoService {
  return { providerName, address, description, benefitCode };
}

const PHYSIOTHERAPY = defineService('Clinique Rivière', '12 rue Test', 'Physiothérapie, 45 min', 'physiotherapy');
const MASSAGE = defineService('Studio Calme', '75 rue Fictive', 'Massothérapie, 60 min', 'massage');
const PSYCHOLOGY = defineService('Centre Élan', '410 boul. Modèle', 'Psychothérapie, 50 min', 'psychology');
const PRESCRIPTION = defineService('Pharmacie Lévis', '5 place Exemple', 'Ordonnance', 'prescriptionDrugs');
const DENTAL = defineService('Dentaire Cartier', '230 av. Démo', 'Examen et nettoyage', 'basicDental');
const EYE_EXAM = defineService('Optique du Parc', '64 rue Maquette', 'Examen de la vue', 'eyeExam');
const GLASSES = defineService('Optique du Parc', '64 rue Maquette', 'Monture et verres', 'glasses');
const CONTACT_LENSES = defineService('Optique du Parc', '64 rue Maquette', 'Lentilles cornéennes', null);
const ORTHOTICS = defineService('Orthèses Belvédère', '19 côte Essai', 'Orthèses plantaires', null);

/** Oldest first. The benefit year began 212 to 245 days ago. */
export const DEMO_CLAIMS: DemoClaim[] = [
  { daysAgo: 352, service: DENTAL, patient: 'camille', amountCents: 21_500, outcome: 'billedByCard' },
  { daysAgo: 330, service: PHYSIOTHERAPY, patient: 'camille', amountCents: 9000, outcome: 'paid' },
  { daysAgo: 301, service: CONTACT_LENSES, patient: 'noor', amountCents: 13_800, outcome: 'paid' },
  { daysAgo: 274, service: PRESCRIPTION, patient: 'leo', amountCents: 4875, outcome: 'billedByCard' },
  { daysAgo: 203, service: MASSAGE, patient: 'camille', amountCents: 11_250, outcome: 'paidWithRemainder' },
  { daysAgo: 188, service: PRESCRIPTION, patient: 'camille', amountCents: 2500, outcome: 'billedByCard' },
  { daysAgo: 171, service: ORTHOTICS, patient: 'noor', amountCents: 14_450, outcome: 'paid' },
  { daysAgo: 160, service: MASSAGE, patient: 'camille', amountCents: 11_250, outcome: 'paidWithRemainder' },
  { daysAgo: 142, service: DENTAL, patient: 'camille', amountCents: 40_000, outcome: 'paidWithRemainder' },
  { daysAgo: 127, service: EYE_EXAM, patient: 'leo', amountCents: 9500, outcome: 'paid' },
  { daysAgo: 109, service: MASSAGE, patient: 'camille', amountCents: 11_250, outcome: 'paidWithRemainder' },
  { daysAgo: 96, service: PSYCHOLOGY, patient: 'noor', amountCents: 15_000, otherPlanPaidCents: 9000, outcome: 'paid' },
  { daysAgo: 74, service: MASSAGE, patient: 'camille', amountCents: 11_250, outcome: 'paidWithRemainder' },
  { daysAgo: 55, service: PHYSIOTHERAPY, patient: 'camille', amountCents: 9500, outcome: 'paidWithRemainder' },
  { daysAgo: 40, service: CONTACT_LENSES, patient: 'camille', amountCents: 5500, outcome: 'withdrawn' },
  {
    daysAgo: 35,
    service: MASSAGE,
    patient: 'noor',
    amountCents: 11_000,
    outcome: { rejectionReason: 'referralMissing' },
  },
  { daysAgo: 23, service: PRESCRIPTION, patient: 'camille', amountCents: 3930, outcome: 'billedByCard' },
  { daysAgo: 8, service: GLASSES, patient: 'leo', amountCents: 24_000, outcome: 'documentsRequested' },
  { daysAgo: 6, service: PHYSIOTHERAPY, patient: 'camille', amountCents: 9500, outcome: 'paid' },
  { daysAgo: 1, service: DENTAL, patient: 'noor', amountCents: 18_600, outcome: 'submitted' },
];
