// Fictional. The app's preview and tests import this module, so it has no imports.

export const DEMO_MEMBER = { email: 'camille@example.com', password: 'tandem-demo-2027' } as const;

export const DEMO_INSURANCE_NUMBERS = { contractNo: '482915', certificateNo: 'CT204417' } as const;

/** No member holds these, and their numbers alone link them. */
export const UNLINKED_INSURANCE_PLANS = [
  {
    contractNo: '482915',
    certificateNo: 'CT300001',
    firstName: 'Alex',
    lastName: 'Gagnon',
    province: 'QC',
    description: 'Quebec, every feature',
  },
  {
    contractNo: '482915',
    certificateNo: 'CT300002',
    firstName: 'Maya',
    lastName: 'Côté',
    province: 'QC',
    description: 'Quebec, every feature',
  },
  {
    contractNo: '482915',
    certificateNo: 'CT300003',
    firstName: 'Ánh',
    lastName: 'Nguyễn',
    province: 'QC',
    description: 'Quebec, every feature',
  },
  {
    contractNo: '730164',
    certificateNo: 'CT400001',
    firstName: 'Samuel',
    lastName: 'Roy',
    province: 'QC',
    description: 'Quebec, no HSA and no vision care',
  },
  {
    contractNo: '730164',
    certificateNo: 'CT400002',
    firstName: 'Priya',
    lastName: 'Singh',
    province: 'ON',
    description: 'Ontario, same contract, with an HSA',
  },
] as const;

export const DEMO_SAVINGS_NUMBERS = { groupNo: '55120', memberNo: '204417' } as const;

/** No member holds these, and their numbers alone link them. */
export const UNLINKED_SAVINGS_PLANS = [
  {
    groupNo: '55120',
    memberNo: '300001',
    firstName: 'Alex',
    lastName: 'Gagnon',
    isEnrolled: false,
    withdrawalsAllowed: true,
    description: 'Not enrolled yet',
  },
  {
    groupNo: '55120',
    memberNo: '300002',
    firstName: 'Maya',
    lastName: 'Côté',
    isEnrolled: true,
    withdrawalsAllowed: false,
    description: 'No withdrawals',
  },
] as const;
