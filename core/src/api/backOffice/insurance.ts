import * as v from 'valibot';
import { centsSchema, createTextSchema, dateSchema, nameSchema } from '../../fields';
import { benefitSchema } from '../../insurance/benefits';
import { DEPENDANT_RELATIONS, INSURANCE_FEATURES } from '../../insurance/insurancePlan';
import { emptyResponseSchema, type Endpoint } from '../endpoint';
import { certificateNoSchema, contractNoSchema } from '../plans';
import { createFeatureRulesSchema, planRecordSchema } from './plans';

function createUniqueListSchema<Input, Output>(
  itemSchema: v.GenericSchema<Input, Output>,
  key: keyof Output,
): v.GenericSchema<Input[], Output[]> {
  return v.pipe(
    v.array(itemSchema),
    v.check((items) => new Set(items.map((item) => item[key])).size === items.length),
  );
}

const carrierCodeSchema = v.optional(v.nullable(createTextSchema(20)), null);

const insuranceContractRecordSchema = v.object({
  groupName: nameSchema,
  benefitYearStartsOn: dateSchema,
  runOutDays: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(365)), 90),
  drugCarrierCode: carrierCodeSchema,
  dentalCarrierCode: carrierCodeSchema,
  allowsLinkByNumbersOnly: v.optional(v.boolean(), false),
  features: createFeatureRulesSchema(INSURANCE_FEATURES),
  benefits: createUniqueListSchema(benefitSchema, 'code'),
});

/** Identifies a dependant within the plan, across updates. */
export const dependantNoSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(99));

const dependantRecordSchema = v.pipe(
  v.object({
    dependantNo: dependantNoSchema,
    firstName: nameSchema,
    lastName: nameSchema,
    birthDate: dateSchema,
    relation: v.picklist(DEPENDANT_RELATIONS),
    startsOn: dateSchema,
    endsOn: v.optional(v.nullable(dateSchema), null),
  }),
  v.forward(
    v.check(({ startsOn, endsOn }) => endsOn === null || endsOn >= startsOn, 'date_invalid'),
    ['endsOn'],
  ),
);

export const insurancePlanNumbersSchema = v.object({
  contractNo: contractNoSchema,
  certificateNo: certificateNoSchema,
});

export const dependantRowSchema = v.intersect([insurancePlanNumbersSchema, dependantRecordSchema]);

const hsaAllotmentSchema = v.object({ startsOn: dateSchema, allotmentCents: centsSchema });

const insurancePlanRecordSchema = v.object({
  ...planRecordSchema.entries,
  /** A dependant who is left out is kept, because claims refer to them; `endsOn` ends their coverage. */
  dependants: v.optional(createUniqueListSchema(dependantRecordSchema, 'dependantNo'), []),
  /** Each allotment applies from the HSA year that contains `startsOn` until the next allotment. */
  hsaAllotments: v.optional(createUniqueListSchema(hsaAllotmentSchema, 'startsOn'), []),
});

/** A plan with at most one HSA allotment, which starts with the plan unless `hsaStartsOn` says otherwise. */
export const insurancePlanRowSchema = v.pipe(
  v.object({
    ...insurancePlanNumbersSchema.entries,
    ...planRecordSchema.entries,
    hsaAllotmentCents: v.optional(centsSchema),
    hsaStartsOn: v.optional(dateSchema),
  }),
  v.forward(
    v.check((row) => row.hsaStartsOn === undefined || row.hsaAllotmentCents !== undefined, 'required'),
    ['hsaAllotmentCents'],
  ),
  v.transform(({ hsaAllotmentCents: allotmentCents, hsaStartsOn, ...row }) => ({
    hsaAllotments: allotmentCents === undefined ? [] : [{ startsOn: hsaStartsOn ?? row.startsOn, allotmentCents }],
    ...row,
  })),
);

export type InsurancePlanNumbers = v.InferOutput<typeof insurancePlanNumbersSchema>;
export type InsurancePlanRow = v.InferOutput<typeof insurancePlanRowSchema>;
export type DependantRow = v.InferOutput<typeof dependantRowSchema>;
export type InsuranceContractRecord = v.InferOutput<typeof insuranceContractRecordSchema>;
export type InsurancePlanRecord = v.InferOutput<typeof insurancePlanRecordSchema>;

export const saveInsuranceContractEndpoint = {
  method: 'PUT',
  path: '/back-office/insurance-contracts/:contractNo',
  access: 'backOffice',
  summary: 'Create or replace an insurance contract with its features and benefits',
  params: v.object({ contractNo: contractNoSchema }),
  body: insuranceContractRecordSchema,
  response: emptyResponseSchema,
} satisfies Endpoint;

export const getInsuranceContractEndpoint = {
  method: 'GET',
  path: saveInsuranceContractEndpoint.path,
  access: 'backOffice',
  summary: "Read an insurance contract's options, features and benefits, in the form that PUT takes",
  params: saveInsuranceContractEndpoint.params,
  response: insuranceContractRecordSchema,
} satisfies Endpoint;

export const saveInsurancePlanEndpoint = {
  method: 'PUT',
  path: '/back-office/insurance-contracts/:contractNo/plans/:certificateNo',
  access: 'backOffice',
  summary: 'Create or update an insurance plan with its dependants and HSA allotments',
  params: insurancePlanNumbersSchema,
  body: insurancePlanRecordSchema,
  /** `dependantIds` is ordered by `dependantNo`. */
  response: v.object({ planId: v.string(), dependantIds: v.array(v.string()) }),
} satisfies Endpoint;
