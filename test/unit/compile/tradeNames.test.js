import fc from 'fast-check';
import { toProductId } from '../../../catalog/compile/keys.js';
import { createDisplayCaser } from '../../../catalog/compile/parse/displayCase.js';
import { splitTradeNames } from '../../../catalog/compile/parse/tradeNames.js';

const PROPERTY_OPTIONS = { seed: 11 };

describe('splitTradeNames', () => {
  test.each([
    ['MON-8750/ROUND UP WSD/FAENA GS.', ['MON-8750', 'ROUND UP WSD', 'FAENA GS']],
    ['MON 79831 //MON 79770', ['MON 79831', 'MON 79770']],
    ['SONALAN C.E. Y/O CURBIT C.E.', ['SONALAN C.E.', 'CURBIT C.E.']],
    ['UZZI PRIME y PETROPIRALID TX', ['UZZI PRIME', 'PETROPIRALID TX']],
    ['BENUC®, NIDID, FLONI 500', ['BENUC', 'NIDID', 'FLONI 500']],
    ['LASCAR®/ POLIQUEL®Cu', ['LASCAR', 'POLIQUEL Cu']],
    ['RAPIDO 2,4-D/AMA 479/2,4-D AMINA', ['RAPIDO 2,4-D', 'AMA 479', '2,4-D AMINA']],
    ['PICADOR 8G/LORSBAN 8G', ['PICADOR 8G', 'LORSBAN 8G']],
    [
      'PICLORAM 64 g/L +2, 4-D 240 g/L SL /LeaCare',
      ['PICLORAM 64 g/L +2, 4-D 240 g/L SL', 'LeaCare'],
    ],
    ['GF -2886/TEC- NUI/HACHI - HACHI', ['GF-2886', 'TEC-NUI', 'HACHI - HACHI']],
    ['POLAR 90 /', ['POLAR 90']],
    ['”M”-“S” 510*', ['M-S 510']],
  ])('%s', (text, expectedNames) => {
    expect(splitTradeNames(text)).toEqual(expectedNames);
  });

  test.each([
    'TRI-CON 57/43',
    '2,4-D 400 E',
    'NAY CAMBA 2,4',
    'METHOXYFENOZIDE 240G/ L SC',
    'COPPER HYDROXIDE 500 G/KG',
    'OXYFLUORFEN 40 % W/V (35 % w/w) SC',
    'Beauveria bassiana (VER-Bb-02-a1 y VER-Bb-02-a2)',
    'FICTICIO CASA Y JARDIN',
  ])('%s is one name', (name) => {
    expect(splitTradeNames(name)).toEqual([name]);
  });

  test('returns the names that any separator joined', () => {
    const names = fc.array(fc.stringMatching(/^[A-Z]{3,9}( [1-9]\d{0,2} (EC|G\/L SC))?$/), {
      minLength: 1,
    });
    const separator = fc.constantFrom('/', ' / ', ' // ', ', ', ' Y/O ', ' y ');
    const property = fc.property(names, separator, (expectedNames, joiner) => {
      expect(splitTradeNames(expectedNames.join(joiner))).toEqual(expectedNames);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('toDisplayCase', () => {
  const toDisplayCase = createDisplayCaser(['GDA', 'con', 'de']);

  test.each([
    ['FAENA FUERTE CON TRANSORB 360', 'Faena Fuerte con Transorb 360'],
    ['2,4-D AMINA 48 EC', '2,4-D Amina 48 EC'],
    ['VITAL 80% P.H. TRIDENTE', 'Vital 80% P.H. Tridente'],
    ['AMETRINA 80WDG', 'Ametrina 80WDG'],
    ['CRYMAX GDA', 'Crymax GDA'],
    ['TRI-CON 57/43', 'Tri-Con 57/43'],
    ['ÍMPETOR CAÑA', 'Ímpetor Caña'],
    ['DIQUAT 200 G/L SL', 'Diquat 200 g/L SL'],
    ['captan 50 wp', 'Captan 50 WP'],
    ["D'FOAMER", "D'foamer"],
    ['NemaFree', 'NemaFree'],
  ])('%s is %s', (name, expectedName) => {
    expect(toDisplayCase(name)).toBe(expectedName);
  });
});

describe('toProductId', () => {
  const REGISTRATION_NO = 'RSCO-INAC-0146-003-003-090';

  test('keeps the id that phones have stored', () => {
    expect(toProductId('Lannate', REGISTRATION_NO)).toBe('lannate-9328fd54');
  });

  test('ignores case, accents, spacing and punctuation', () => {
    expect(toProductId('Agry-Gént 2,5 C.E.', ' rsco- inac-0146-003-003-090')).toBe(
      toProductId('AGRY GENT 2.5 CE', REGISTRATION_NO),
    );
  });

  test.each([
    ['Ficticio 2.5 CE', 'Ficticio 25 CE'],
    ['Ficticio Ca+', 'Ficticio Ca'],
  ])('distinguishes %s from %s', (name, otherName) => {
    expect(toProductId(name, REGISTRATION_NO)).not.toBe(toProductId(otherName, REGISTRATION_NO));
  });

  test('is URL-safe for any name and number', () => {
    const text = fc.string({ unit: 'grapheme' });
    const property = fc.property(text, text, (name, number) => {
      expect(toProductId(name, number)).toMatch(/^[a-z0-9_-]*$/);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
