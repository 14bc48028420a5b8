/** The cards and bank accounts with which the stand-in switch does something in particular. */

export const TEST_CARDS = {
  holds: { number: '4242424242424242', behaviour: 'Holds' },
  refused: { number: '4000000000000002', behaviour: 'Is refused' },
  bankCheck: { number: '4000000000003220', behaviour: 'Asks for a bank check' },
  refusedRenewal: { number: '4000000000000341', behaviour: 'Holds, then refuses renewal' },
  refusedCapture: { number: '4000000000009995', behaviour: 'Holds, then refuses capture' },
};
export type TestCard = keyof typeof TEST_CARDS;

/** Any other valid IBAN is paid at once. */
export const TEST_IBANS = {
  pays: { number: 'FR1420041010050500013M02606', behaviour: 'Is paid at once' },
  slow: { number: 'NL69TEST0000000001', behaviour: 'Is paid after a day' },
  refuses: { number: 'NL42TEST0000000002', behaviour: 'Refuses the payout' },
  returns: { number: 'NL15TEST0000000003', behaviour: 'Is paid, and sends it back after a day' },
};
export type TestIban = keyof typeof TEST_IBANS;

export function nameOf<Name extends string>(
  list: Record<Name, { number: string }>,
  number: string,
): Name | undefined {
  return (Object.keys(list) as Name[]).find((name) => list[name].number === number);
}
