import Big from 'big.js';

/**
 * The big.js constructor for dose arithmetic. A quotient keeps enough decimal places that no
 * combination of typed numbers (20 characters each) underflows to zero.
 */
export const Decimal = Big();
Decimal.DP = 80;
