import { parseRegistrationNo } from '../../../catalog/compile/parse/registrationNumber.js';
import { parseRegistryUses } from '../../../catalog/compile/parse/registryText.js';
import { parseValidity } from '../../../catalog/compile/parse/validity.js';

describe('parseRegistrationNo', () => {
  test.each([
    ['RSCO-FUNG-0322-367-002-080', { classCodes: ['FUNG'], formulationCode: 2, percentage: '80' }],
    ['RACO-HEDE-0230-X0224-0375-28.44', { formulationCode: 375, percentage: '28.44' }],
    ['RSCO-MEZC-1245-301-009-065', { classCodes: ['HEDE'], isMixture: true }],
    ['RSCO-MEZC-01301D-0179-034-18.70', { classCodes: ['FUNG'] }],
    ['RSCO-FUNG-MEZC-0315-0213-064-79.21', { classCodes: ['FUNG'], isMixture: true }],
    ['RSCO-INAC-FUNG-0808-X0354-350-6.00', { classCodes: ['INAC', 'FUNG'] }],
    ['RSCO-JAR-HEDE-201J-301-064-40', { classCodes: ['HEDE'], scopes: ['urban'] }],
    ['RSCO-MEZC-INAC-0103V-0182-X0061-36.0', { formulationCode: null }],
    ['RSCO-INAC-9999-301-009-000', { percentage: null }],
    ['RSCO-INAC-9999-301-009-480', { percentage: null }],
    ['RSCO-URB MEZC-1101-301-009-020', { classCodes: ['INAC'], scopes: ['urban'] }],
    ['RSCO-0317/XI/98', { classCodes: [], formulationCode: null, percentage: null }],
    ['SAGARPA Q-0694-003', { scopes: ['livestock'], percentage: null }],
  ])('%s', (registrationNo, expected) => {
    expect(parseRegistrationNo(registrationNo)).toMatchObject(expected);
  });
});

describe('parseValidity', () => {
  test.each([
    [null, 'inForce', null],
    ['INDETERMINADA', 'inForce', null],
    ['Cancelado', 'cancelled', null],
    ['Revocado', 'cancelled', null],
    ['05/04/2029', 'inForce', '2029-04-05'],
    ['18/11/2026', 'inForce', '2026-11-18'],
    ['NOVIEMBRE DE 2026', 'inForce', '2026-11'],
    ['17/11/2026', 'expired', '2026-11-17'],
    ['30 DE MARZO DE 2016', 'expired', '2016-03-30'],
    ['EN TRÁMITE', 'unreadable', null],
  ])('%s is %s on 2026-11-18', (text, status, validUntil) => {
    expect(parseValidity(text, '2026-11-18')).toEqual({ status, validUntil });
  });
});

describe('parseRegistryUses', () => {
  test.each([
    ['APLICACIÓN AL FOLLAJE EN LOS CULTIVOS DE: MAÍZ Y SORGO.*****', ['maiz', 'sorgo']],
    ['HERBICIDA NO SELECTIVO EN EL CULTIVO DE CAÑA DE AZÚCAR.', ['cana de azucar']],
    [
      'AL SUELO EN LOS CULTIVOS DE: PAPA, VID E HIGO; AL FOLLAJE EN EL CULTIVO DE: COL***',
      ['papa', 'vid', 'higo', 'col'],
    ],
    ['EN LOS CULTIVOS DE: CÍTRICOS (LIMÓN, LIMA) Y PAPA.', ['citricos (limon, lima)', 'papa']],
    ['EN EL CULTIVO DE: TRIGO. NO APLICAR EN LOS CULTIVOS DE: AVENA.', ['trigo']],
    [
      'EN LOS CULTIVOS DE: MAÍZ Y SOYA TOLERANTES A GLIFOSATO.',
      ['maiz y soya tolerantes a glifosato'],
    ],
    ['EN LOS CUTIVOS DE: TRIGO.', ['trigo']],
    ['PARA EL CONTROL DE CUCARACHAS.', []],
  ])('reads the crops of %s', (text, expectedNames) => {
    expect(parseRegistryUses(text).cropNames).toEqual(expectedNames);
  });

  test('separates the last name of a list without a terminator', () => {
    expect(parseRegistryUses('EN LOS CULTIVOS DE: MAÍZ, PAPA')).toMatchObject({
      cropNames: ['maiz'],
      unterminatedName: 'papa',
    });
  });

  test.each([
    ['USO EXCLUSIVO EN PLANTAS FORMULADORAS DE PLAGUICIDAS AGRÍCOLAS', /technical-grade/],
    ['PARA PALANTAS FORMUALDORAS', /technical-grade/],
    ['EXPORTACIÓN', /export/],
    ['EXCLUSIVAMENTE PARA EXPORTACIÓN. EN LOS CULTIVOS DE: SOYA.', /export/],
  ])('excludes %s', (text, expectedReason) => {
    expect(parseRegistryUses(text).exclusion).toMatch(expectedReason);
  });

  test.each([
    ['INSECTICIDA DE USO DOMESTICO', ['urban']],
    ['EXCLUSIVAMENTE EN JARDINERÍA', ['urban']],
    ['CONTROL DE PULGAS EN PERROS Y GATOS', ['livestock']],
    ['DE USO AGRÍCOLA. NO SE USE EN JARDINERÍA.', ['agricultural']],
  ])('reads the scopes of %s', (text, expectedScopes) => {
    expect(parseRegistryUses(text).scopes).toEqual(expectedScopes);
  });

  test('keeps a product for a crop that is grown for export', () => {
    expect(parseRegistryUses('EN EL CULTIVO DE: MANGO DE EXPORTACIÓN.').exclusion).toBeNull();
  });
});
