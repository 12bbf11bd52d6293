import type { CatalogueEntry } from '../catalogue/CatalogueEntry';
import { CommandError } from '../stack/CommandError';
import { VARIANTS, type Variant } from './variants';

export interface Shot {
  entry: CatalogueEntry;
  variant: Variant;
}

function findVariant(name: string): Variant {
  const variant = VARIANTS.find((candidate) => candidate.name === name);
  if (!variant) {
    const expectedNames = VARIANTS.map((candidate) => candidate.name).join(', ');
    throw new CommandError(`--variants has "${name}", expected some of: ${expectedNames}`);
  }
  return variant;
}

/** Selects the entries whose name contains one of `nameFilters`. Explicit `variantNames` apply to every entry. */
export function selectShots(entries: CatalogueEntry[], nameFilters: string[], variantNames?: string[]): Shot[] {
  const shots = entries
    .filter(({ name }) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)))
    .flatMap((entry) => {
      const defaultVariants = VARIANTS.filter((variant) => entry.isFullest || !variant.isForFullestOnly);
      return (variantNames?.map(findVariant) ?? defaultVariants).map((variant) => ({ entry, variant }));
    });
  if (shots.length === 0) {
    throw new CommandError(`No entry's name contains any of: ${nameFilters.join(', ')}`);
  }
  return shots;
}
