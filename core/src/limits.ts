export const LIMITS = {
  linesPerReceipt: 10,
  lineGrams: '100000',
  lineIqd: '1000000000',
  /** Before a shop has any rate to turn the dinar limit into dollars. */
  lineUsdWithoutRate: '500000',
  usdPerGram: '100000',
  usdToIqd: '1000000',
  mithqalGrams: {min: '1', max: '10'},
  nameLength: 120,
  phoneLength: 32,
  emailLength: 254,
  noteLength: 500,
  passwordLength: {min: 8, max: 200},
  bodyBytes: 64 * 1024,
  page: {usual: 50, max: 1000},
  sessionHours: 16,
} as const;
