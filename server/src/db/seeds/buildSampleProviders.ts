import { SPECIALTIES, type PostalArea, type Provider, type Province, type Specialty } from '@tandem/core';
import { computeDestinationPoint } from 'geolib';
import { hashSha256 } from '../../security/hashSha256';
import { AREA_CODE_BY_POSTAL_DISTRICT, SAMPLE_PROVIDER_TEXT } from './sampleProviderText';

type SampleProvider = Provider & { province: Province };
type QuebecCityRow = [name: string, specialty: Specialty, street: string, lat: number, lng: number];

/** These are always within the smallest search radius of their postal area. The others can need a wider search. */
const COMMON_SPECIALTIES: Specialty[] = ['physio', 'dental', 'pharmacy', 'vision'];
const MIN_DISTANCE_METERS = 500;
const COMMON_DISTANCE_RANGE_METERS = 3500;
const OTHER_DISTANCE_RANGE_METERS = 8000;
const CARD_ACCEPTANCE_RATIO = 0.7;

const QUEBEC_CITY_ROWS: QuebecCityRow[] = [
  ['Clinique Rivière', 'physio', '12 rue Test', 46.8105, -71.2154],
  ['Physio des Remparts', 'physio', '88 côte Exemple', 46.8152, -71.2081],
  ['Centre Élan', 'physio', '410 boul. Modèle', 46.8018, -71.2329],
  ['Physio Saint-Roch', 'physio', '27 rue Démo', 46.8165, -71.2478],
  ['Dentaire Cartier', 'dental', '150 av. Spécimen', 46.8046, -71.2262],
  ['Optique du Parc', 'vision', '64 rue Test', 46.8031, -71.2204],
  ['Pharmacie Lévis', 'pharmacy', '301 côte Exemple', 46.8101, -71.1829],
  ['Studio Calme', 'massage', '9 rue Démo', 46.8092, -71.2238],
];

/** 555-0100 to 555-0199 are reserved for fiction in every area code. */
function formatFictionalPhone(postalAreaCode: string, lineNumber: number): string {
  const areaCode = AREA_CODE_BY_POSTAL_DISTRICT[postalAreaCode.charAt(0)] ?? '800';
  return `${areaCode} 555-01${String(lineNumber).padStart(2, '0')}`;
}

function buildQuebecCityProvider([name, specialty, street, lat, lng]: QuebecCityRow, index: number): SampleProvider {
  const location = { address: `${street}, Québec`, province: 'QC', lat, lng } as const;
  const phone = formatFictionalPhone('G1R', 26 + index);
  return { id: `sample-${index + 1}`, name, specialty, ...location, phone, acceptsCard: index % 3 !== 2 };
}

function buildAreaProvider(area: PostalArea, specialty: Specialty): SampleProvider {
  const id = `sample-${area.code}-${specialty}`;
  // Each byte of the hash is one choice, so that every installation has the same directory.
  const hash = hashSha256(id);
  const getFraction = (byteIndex: number): number => hash.readUInt8(byteIndex) / 256;
  const pickText = (texts: string[], byteIndex: number): string =>
    texts[hash.readUInt8(byteIndex) % texts.length] ?? '';

  const { nameTemplates, names, streets } = SAMPLE_PROVIDER_TEXT[area.province === 'QC' ? 'fr' : 'en'];
  const isCommon = COMMON_SPECIALTIES.includes(specialty);
  const rangeMeters = isCommon ? COMMON_DISTANCE_RANGE_METERS : OTHER_DISTANCE_RANGE_METERS;
  const point = computeDestinationPoint(area, MIN_DISTANCE_METERS + getFraction(0) * rangeMeters, getFraction(1) * 360);
  return {
    id,
    name: pickText(nameTemplates[specialty], 2).replace('{name}', pickText(names, 3)),
    specialty,
    address: `${1 + Math.floor(getFraction(4) * 900)} ${pickText(streets, 5)}, ${area.locality}`,
    province: area.province,
    phone: formatFictionalPhone(area.code, Math.floor(getFraction(6) * 100)),
    lat: Number(point.latitude.toFixed(5)),
    lng: Number(point.longitude.toFixed(5)),
    acceptsCard: getFraction(7) < CARD_ACCEPTANCE_RATIO,
  };
}

/** A fictional directory with one provider of each specialty for each postal area. */
export function buildSampleProviders(postalAreas: PostalArea[]): SampleProvider[] {
  return [
    ...QUEBEC_CITY_ROWS.map(buildQuebecCityProvider),
    ...postalAreas.flatMap((area) => SPECIALTIES.map((specialty) => buildAreaProvider(area, specialty))),
  ];
}
