import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { getNextEnrolmentStep, isBirthDateAllowed, sinSchema } from './enrolment';

describe('sinSchema', () => {
  it.each(['046 454 286', '046-454-286'])('accepts "%s"', (text) => {
    expect(v.parse(sinSchema, text)).toBe('046454286');
  });

  it.each(['046 454 287', '04645428', '000000000'])('refuses "%s"', (text) => {
    expect(v.safeParse(sinSchema, text).issues?.[0].message).toBe('sin_invalid');
  });
});

describe('isBirthDateAllowed', () => {
  it.each([
    ['2013-01-10', true],
    ['2013-01-11', false],
    ['1901-01-01', false],
  ])('for %s is %s', (birthDate, isAllowed) => {
    expect(isBirthDateAllowed(birthDate, '2027-01-10')).toBe(isAllowed);
  });
});

describe('getNextEnrolmentStep', () => {
  it('resumes at the first step that is not saved', () => {
    expect(getNextEnrolmentStep(['goals', 'beneficiaries'], ['personalInfo', 'goal'])).toBe('beneficiaries');
  });

  it('skips the steps whose feature the plan lacks', () => {
    expect(getNextEnrolmentStep([], ['personalInfo'])).toBe('contributionRate');
  });
});
