import type { Language, Specialty } from '@tandem/core';

interface SampleProviderText {
  /** `{name}` is replaced by one of `names`. */
  nameTemplates: Record<Specialty, string[]>;
  names: string[];
  /** Plainly fictional, so that nobody takes a sample address for a real one. */
  streets: string[];
}

export const SAMPLE_PROVIDER_TEXT: Record<Language, SampleProviderText> = {
  en: {
    nameTemplates: {
      physio: ['{name} Physiotherapy', '{name} Sports Physio', '{name} Rehab Clinic'],
      dental: ['{name} Dental', '{name} Family Dentistry', '{name} Dental Centre'],
      pharmacy: ['{name} Pharmacy', '{name} Drugstore'],
      vision: ['{name} Optometry', '{name} Eye Care'],
      psychology: ['{name} Psychology', '{name} Counselling'],
      massage: ['{name} Massage Therapy', '{name} Wellness Studio'],
      chiro: ['{name} Chiropractic', '{name} Spine Clinic'],
      osteo: ['{name} Osteopathy'],
      acupuncture: ['{name} Acupuncture'],
    },
    names: `
      Alder, Aspen Grove, Birchwood, Bluejay, Cedar Hill, Clearwater, Driftwood, Elm Court, Fernbank, Foxglove, Goldenrod,
      Harbourlight, Heron, Juniper, Kingfisher, Larkspur, Loon Bay, Maplecrest, Meadowlark, Northlight, Oakleaf, Pinecone,
      Redwing, Riverbend, Sandpiper, Silver Birch, Stonebridge, Tamarack, Trillium, Willowmere
    `
      .trim()
      .split(/,\s+/),
    streets: ['Test Street', 'Example Avenue', 'Sample Road', 'Demo Drive', 'Model Boulevard', 'Specimen Way'],
  },
  fr: {
    nameTemplates: {
      physio: ['Physio {name}', 'Physiothérapie {name}', 'Clinique sportive {name}'],
      dental: ['Dentaire {name}', 'Centre dentaire {name}', 'Clinique dentaire {name}'],
      pharmacy: ['Pharmacie {name}', 'Pharma-santé {name}'],
      vision: ['Optique {name}', 'Optométrie {name}'],
      psychology: ['Psychologie {name}', 'Espace psy {name}'],
      massage: ['Massothérapie {name}', 'Studio {name}'],
      chiro: ['Chiropratique {name}', 'Centre chiro {name}'],
      osteo: ['Ostéopathie {name}'],
      acupuncture: ['Acupuncture {name}'],
    },
    names: `
      Belle-Rive, Bellevue, Boréale, de l’Anse, de l’Érable, de la Colline, de la Falaise, de la Gare, des Berges,
      des Bouleaux, des Cèdres, des Écluses, des Jardins, des Lilas, des Moulins, des Outardes, des Pins, des Saules,
      du Boisé, du Cap, du Carrefour, du Coteau, du Faubourg, du Fleuve, du Havre, du Marché, du Phare, du Ruisseau,
      du Verger, Harfang
    `
      .trim()
      .split(/,\s+/),
    streets: ['rue Test', 'côte Exemple', 'boul. Modèle', 'rue Démo', 'av. Spécimen', 'ch. Fictif'],
  },
};

/** A telephone area code for the first letter of each postal code. */
export const AREA_CODE_BY_POSTAL_DISTRICT: Record<string, string> = {
  A: '709',
  B: '902',
  C: '902',
  E: '506',
  G: '418',
  H: '514',
  J: '450',
  K: '613',
  L: '905',
  M: '416',
  N: '519',
  P: '705',
  R: '204',
  S: '306',
  T: '403',
  V: '604',
  X: '867',
  Y: '867',
};
