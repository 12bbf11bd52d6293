import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { certificateNoSchema, contractNoSchema } from './api/plans';
import { createAmountTextSchema, emailSchema, nameSchema, newPasswordSchema, verificationCodeSchema } from './fields';

const SCHEMAS = {
  amount: createAmountTextSchema('fr-CA'),
  certificateNo: certificateNoSchema,
  code: verificationCodeSchema,
  contractNo: contractNoSchema,
  email: emailSchema,
  name: nameSchema,
  newPassword: newPasswordSchema,
};

describe('field schemas', () => {
  it.each([
    ['amount', ' 45,50 $', 4550],
    ['certificateNo', 'ct20 4417', 'CT204417'],
    ['code', '012 345', '012345'],
    ['contractNo', '482-915', '482915'],
    ['contractNo', '004829', '004829'],
    ['email', ' Camille@Example.com ', 'camille@example.com'],
    ['name', ' Nguyễn Thị Ánh ', 'Nguyễn Thị Ánh'],
    ['newPassword', ' spaces stay ', ' spaces stay '],
  ] as const)('%s reads %j as %j', (field, input, expectedOutput) => {
    expect(v.parse(SCHEMAS[field], input)).toBe(expectedOutput);
  });

  it.each([
    ['amount', '1,234', 'amount_invalid'],
    ['certificateNo', 'CT204', 'certificate_no_invalid'],
    ['code', '12345', 'code_invalid'],
    ['contractNo', '48291A', 'contract_no_invalid'],
    ['email', 'camille@example', 'email_invalid'],
    ['email', 'camille@example.com\nBcc: noor@example.com', 'email_invalid'],
    ['name', '   ', 'required'],
    ['name', 'line\nbreak', 'invalid_characters'],
    ['name', 'nul\u0000', 'invalid_characters'],
    ['name', 'lone \ud83d', 'invalid_characters'],
    ['newPassword', 'eleven char', 'password_too_short'],
  ] as const)('%s refuses %j with %s', (field, input, expectedCode) => {
    expect(v.safeParse(SCHEMAS[field], input).issues?.[0].message).toBe(expectedCode);
  });
});
