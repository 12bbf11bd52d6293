import type { Province } from '@tandem/core';
import type { FeatureRule } from '@tandem/core/back-office';

export function listAvailableFeatures<Feature extends string>(
  rules: FeatureRule<Feature>[],
  province: Province,
): Feature[] {
  const applicableRules = rules.filter(({ provinces }) => provinces?.includes(province) ?? true);
  return [...new Set(applicableRules.map(({ feature }) => feature))];
}
