import type { Language } from '../language';
import type { BenefitCode } from './benefits';

/** The app's screens and the server's PDFs name a benefit alike. */
export const BENEFIT_NAMES: Record<Language, Record<BenefitCode, string>> = {
  en: {
    physiotherapy: 'Physiotherapy',
    massage: 'Massage therapy',
    chiropractic: 'Chiropractic',
    osteopathy: 'Osteopathy',
    acupuncture: 'Acupuncture',
    psychology: 'Psychology',
    prescriptionDrugs: 'Prescription drugs',
    basicDental: 'Basic dental care',
    majorDental: 'Major dental care',
    eyeExam: 'Eye exam',
    glasses: 'Glasses and contacts',
  },
  fr: {
    physiotherapy: 'Physiothérapie',
    massage: 'Massothérapie',
    chiropractic: 'Chiropratique',
    osteopathy: 'Ostéopathie',
    acupuncture: 'Acupuncture',
    psychology: 'Psychologie',
    prescriptionDrugs: 'Médicaments',
    basicDental: 'Soins dentaires de base',
    majorDental: 'Soins dentaires majeurs',
    eyeExam: 'Examen de la vue',
    glasses: 'Lunettes et lentilles',
  },
};
