export const TEST_LOGINS = [
  { role: 'staff', phone: '+919000000001', name: 'Sample staff', dateOfBirth: '1990-01-15' },
  { role: 'renter', phone: '+919000000002', name: 'Sample renter', dateOfBirth: '1995-04-20' },
] as const;
