import {
  getClientChanges,
  getCropChanges,
  getProductChanges,
  getSiteChanges,
  getTreatmentKindChanges,
  getUseChanges,
} from '../../../src/domain/logbook/formChanges.js';
import {
  getEditEntryValues,
  getNewEntryValues,
  getRepeatEntryValues,
} from '../../../src/domain/logbook/initialFormValues.js';
import {
  findLabelUse,
  inferTreatmentKind,
  readLabelIntervals,
} from '../../../src/domain/logbook/labelFacts.js';
import { buildEntry } from '../../support/logbookFactory.js';

const today = '2027-01-20';

const buildUse = (columns) => ({
  id: 'use-1',
  cropId: 'maiz',
  cropName: 'Maíz',
  cropKind: 'plant',
  pestName: 'Plaga ficticia',
  doseText: '1-2 L/ha',
  doseBasis: 'hectare',
  doseMin: '1',
  doseMax: '2',
  doseAmountUnit: 'L',
  doseBasisQuantity: '1',
  method: 'Foliar',
  preHarvestDays: '7',
  ...columns,
});

const buildProduct = (columns) => ({
  id: 'ficticio-a',
  tradeName: 'Ficticio A',
  registrationNo: 'FICTICIO-1',
  reentryHours: '12',
  scopes: ['agricultural'],
  ingredients: [],
  groups: [{ scheme: 'IRAC', code: '1A', rotationKey: 'IRAC 1' }],
  uses: [],
  ...columns,
});

const uses = [
  buildUse(),
  buildUse({ id: 'use-2', pestName: 'Otra plaga', preHarvestDays: '21' }),
  buildUse({ id: 'use-3', cropId: 'sorgo', cropName: 'Sorgo', preHarvestDays: '30' }),
];
const product = buildProduct({ uses });
const otherProduct = buildProduct({
  id: 'ficticio-b',
  tradeName: 'Ficticio B',
  reentryHours: null,
});
const values = getNewEntryValues({ today, product, useId: 'use-1' });

describe('changing the product', () => {
  test("drops the previous label's intervals, dose and method", () => {
    expect(getProductChanges(values, { product: otherProduct })).toMatchObject({
      tradeName: 'Ficticio B',
      reentryHours: '',
      preHarvestDays: '',
      dose: '',
      method: '',
    });
  });

  test('drops a dose that was typed for the previous product', () => {
    expect(getProductChanges({ ...values, dose: '1.8' }, { product: otherProduct }).dose).toBe('');
  });

  test('keeps a typed dose for the same name under another registration', () => {
    const sameNameProduct = buildProduct({ id: 'ficticio-a-2' });
    expect(getProductChanges({ ...values, dose: '1.8' }, { product: sameNameProduct }).dose).toBe(
      '1.8',
    );
  });

  test("from none keeps the calculator's dose", () => {
    const draftValues = getNewEntryValues({ today, draft: { dose: '1.8' } });
    expect(getProductChanges(draftValues, { product }).dose).toBe('1.8');
  });

  test('to a typed name drops the snapshot', () => {
    expect(getProductChanges(values, { product: null, typedName: 'Jabón' })).toMatchObject({
      tradeName: 'Jabón',
      productId: '',
      registrationNo: '',
      rotationKeys: '',
    });
  });

  test('from none keeps an interval that was typed first', () => {
    const typedValues = { ...getNewEntryValues({ today }), preHarvestDays: '14' };
    expect(getProductChanges(typedValues, { product: otherProduct })).not.toHaveProperty(
      'preHarvestDays',
    );
  });

  test('to the same product changes nothing', () => {
    expect(getProductChanges(values, { product })).toEqual({});
  });
});

describe('changing the crop', () => {
  test.each([
    ['sorgo', '30'],
    ['papa', ''],
  ])('to %s gives the pre-harvest interval %j', (id, expectedDays) => {
    expect(getCropChanges(values, { product, crop: { id } }).preHarvestDays).toBe(expectedDays);
  });

  test('keeps a typed re-entry interval that the catalog lacks', () => {
    const changes = getCropChanges(
      { ...values, reentryHours: '48' },
      { product: otherProduct, crop: { id: 'papa' } },
    );
    expect(changes.reentryHours).toBe('48');
  });

  test.each([
    ['48', '48'],
    ['4', '12'],
    ['notOnLabel', '12'],
  ])('turns the re-entry %j into %j when the label gives 12 h', (reentryHours, expectedHours) => {
    const changes = getCropChanges({ ...values, reentryHours }, { product, crop: { id: 'papa' } });
    expect(changes.reentryHours).toBe(expectedHours);
  });

  test('from none keeps the intervals recorded on a stored entry', () => {
    const storedValues = getEditEntryValues(buildEntry({ cropText: null, preHarvestDays: '14' }));
    const changes = getCropChanges(storedValues, { product: null, crop: { id: 'papa' } });
    expect(changes).not.toHaveProperty('preHarvestDays');
  });

  test("keeps the entry's product snapshot", () => {
    expect(getCropChanges(values, { product, crop: { id: 'papa' } })).not.toHaveProperty(
      'registrationNo',
    );
  });
});

describe('picking a use', () => {
  test("takes that use's interval", () => {
    expect(getUseChanges(values, { product, use: uses[1] }).preHarvestDays).toBe('21');
  });

  test("keeps a typed interval when the label's does not change", () => {
    const changes = getUseChanges({ ...values, preHarvestDays: '10' }, { product, use: uses[0] });
    expect(changes).not.toHaveProperty('preHarvestDays');
  });

  test("keeps the calculator's dose and unit", () => {
    const draft = { dose: '1800', doseUnit: 'mL/ha', treatedQuantity: '2' };
    const draftValues = getNewEntryValues({ today, product, draft });
    const changes = getUseChanges(draftValues, { product, use: uses[0] });
    expect({ ...draftValues, ...changes }).toMatchObject(draft);
  });

  test('keeps a typed method', () => {
    const changes = getUseChanges({ ...values, method: 'Dron' }, { product, use: uses[1] });
    expect(changes.method).toBe('Dron');
  });

  test("replaces the previous use's dose", () => {
    expect(getUseChanges(values, { product, use: buildUse({ doseMin: '1.5' }) }).dose).toBe('1.5');
  });

  test('never pre-fills a dose that was not parsed', () => {
    expect(getUseChanges(values, { product, use: buildUse({ doseBasis: 'other' }) }).dose).toBe('');
  });

  test('never reads hectares as a number of animals', () => {
    const use = buildUse({ cropKind: 'animal', doseBasis: 'liveWeight', doseBasisQuantity: '50' });
    const changes = getUseChanges({ ...values, treatedQuantity: '4' }, { product, use });
    expect(changes).toMatchObject({ treatedQuantity: '', treatedUnit: 'head' });
  });
});

describe('treatment kind', () => {
  const cattleProduct = buildProduct({ id: 'ficticio-c', scopes: ['livestock'] });
  const cattleValues = getNewEntryValues({ today, product: cattleProduct });

  test('a livestock product starts with a number of animals', () => {
    expect(cattleValues).toMatchObject({ treatmentKind: 'animals', treatedUnit: 'head' });
  });

  test('changing to an agricultural product returns to hectares', () => {
    expect(getProductChanges(cattleValues, { product })).toMatchObject({
      treatmentKind: 'crop',
      treatedUnit: 'ha',
    });
  });

  test('a head count from the calculator stays an animal treatment with a product for premises too', () => {
    const draft = { dose: '2', doseUnit: 'mL/L', treatedQuantity: '85', treatedUnit: 'head' };
    const changes = getProductChanges(getNewEntryValues({ today, draft }), {
      product: buildProduct({ scopes: ['urban', 'livestock'] }),
    });
    expect(changes.treatmentKind).toBe('animals');
  });

  test('a product does not override the kind that the user picked', () => {
    const pastureValues = { ...values, ...getTreatmentKindChanges(values, 'pasture') };
    expect(getProductChanges(pastureValues, { product: otherProduct }).treatmentKind).toBe(
      'pasture',
    );
  });

  test('a livestock product calculated on square metres treats premises', () => {
    const draft = { dose: '10', doseUnit: 'mL/L', treatedUnit: 'm2' };
    expect(getNewEntryValues({ today, product: cattleProduct, draft }).treatmentKind).toBe(
      'premises',
    );
  });
});

describe('picking a site', () => {
  const site = { id: 'site-1', areaHa: '4' };
  const siteValues = getNewEntryValues({ today, clientId: 'client-1', site });

  test('fills an empty area', () => {
    expect(getSiteChanges(values, site)).toMatchObject({ siteId: 'site-1', treatedQuantity: '4' });
  });

  test.each([
    ['10', '10'],
    [null, ''],
  ])("of %j ha replaces the previous site's area with %j", (areaHa, expectedArea) => {
    expect(getSiteChanges(siteValues, { id: 'site-2', areaHa }).treatedQuantity).toBe(expectedArea);
  });

  test('is undone, with its area, by a change of client', () => {
    expect(getClientChanges(siteValues, 'client-2')).toMatchObject({
      siteId: '',
      treatedQuantity: '',
    });
  });

  test.each([{ treatedQuantity: '2' }, { treatedUnit: 'head' }])('leaves %j alone', (changes) => {
    expect(getSiteChanges({ ...values, ...changes }, site)).toEqual({ siteId: 'site-1' });
  });
});

describe('repeating an entry', () => {
  const entry = buildEntry({ endTime: '10:00', weather: 'Nublado', preHarvestDays: '14' });
  const repeatValues = getRepeatEntryValues(entry, { today, product: null });

  test("starts today, without the earlier day's end time or weather", () => {
    expect(repeatValues).toMatchObject({ date: today, endTime: '', weather: '', dose: '1.5' });
  });

  test('keeps an interval that the catalog does not give', () => {
    expect(repeatValues.preHarvestDays).toBe('14');
  });

  test("on another site takes that site's area", () => {
    const siteValues = getRepeatEntryValues(
      { ...entry, siteId: 'site-1' },
      { today, product: null },
    );
    expect(getSiteChanges(siteValues, { id: 'site-2', areaHa: '10' }).treatedQuantity).toBe('10');
  });

  test('drops interval wording that the label no longer has', () => {
    const sorghumEntry = { ...entry, cropId: 'sorgo', preHarvestText: '14 para grano' };
    expect(getRepeatEntryValues(sorghumEntry, { today, product })).toMatchObject({
      preHarvestDays: '30',
      preHarvestText: '',
    });
  });

  test('never carries its dose to another product', () => {
    expect(getProductChanges(repeatValues, { product }).dose).toBe('');
  });
});

describe('label facts', () => {
  test.each([
    [['7', '21', '100'], '100'],
    [['noLimit', '0'], '0'],
    [['28', 'never'], 'never'],
    [['7', null], null],
  ])('uses with the intervals %j count as %j', (intervals, expected) => {
    const cropUses = intervals.map((preHarvestDays) => buildUse({ preHarvestDays }));
    expect(readLabelIntervals(product, cropUses).preHarvestDays).toBe(expected);
  });

  test.each([
    ['Otra plaga', uses[1]],
    ['', null],
  ])(
    'the label dose for the pest %j is shown only when one use applies',
    (pestText, expectedUse) => {
      expect(findLabelUse(product, { cropId: 'maiz', pestText })).toBe(expectedUse);
    },
  );

  test.each([
    ['urban', null, 'premises'],
    ['livestock', null, 'animals'],
    ['agricultural', { kind: 'site' }, 'crop'],
    ['urban', { kind: 'plant' }, 'crop'],
  ])('scope %s with the crop %j is a %s treatment', (scope, crop, expectedKind) => {
    expect(inferTreatmentKind(buildProduct({ scopes: [scope] }), crop)).toBe(expectedKind);
  });
});
