import * as v from 'valibot';

export const savingsPlanSchema = v.object({
  id: v.string(),
  groupNo: v.string(),
  memberNo: v.string(),
  groupName: v.string(),
  holderName: v.string(),
});

export type SavingsPlan = v.InferOutput<typeof savingsPlanSchema>;
