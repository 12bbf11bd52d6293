export const DEMO_MEMBER = { email: 'camille@example.com', password: 'tandem-demo-2027' };
