import {
  alignCommonCrops,
  alignResidueLimits,
  findCommonUse,
  findDifferences,
} from '../../domain/product/comparison.js';
import { joinParts } from '../../domain/product/formatProduct.js';
import { formatResidueNote } from '../../domain/product/residues.js';
import { classifyRotation } from '../../domain/resistance.js';
import {
  CompanyCell,
  DosesCell,
  FormulationCell,
  GroupsCell,
  IngredientsCell,
  ResiduesCell,
  ToxicityCell,
  TypeCell,
} from './cells.js';

const COLLAPSED_CROP_COUNT = 3;

const ATTRIBUTE_CELLS = {
  type: TypeCell,
  company: CompanyCell,
  toxicity: ToxicityCell,
  ingredients: IngredientsCell,
  formulation: FormulationCell,
  groups: GroupsCell,
};

const toCropItem = (sectionName, Cell, { id, name, sides, isDifferent }) => ({
  type: 'row',
  key: `${sectionName}:${id}`,
  rowProps: { label: name, sides, isDifferent, Cell },
});

const buildAttributeItems = ({ t }, products) => {
  const differences = findDifferences(products);
  const hasGroups = products.some(({ groups }) => groups.length > 0);
  const notes = { groups: hasGroups && t(`compare_rotation_${classifyRotation(...products)}`) };
  return Object.entries(ATTRIBUTE_CELLS).map(([name, Cell]) => ({
    type: 'row',
    key: name,
    rowProps: {
      label: t(`compare_${name}`),
      isDifferent: differences[name],
      note: notes[name],
      Cell,
    },
  }));
};

const buildCommonUseItems = (commonCrops, target) => {
  const commonUse = findCommonUse(commonCrops, target);
  if (!commonUse) return [];
  const name = joinParts([commonUse.name, commonUse.sides[0][0].pestName]);
  return [toCropItem('use', DosesCell, { ...commonUse, name })];
};

const buildSectionItems = ({ name, title, note, crops, Cell }, expandedSections) => {
  const isCollapsed = crops.length > COLLAPSED_CROP_COUNT && !expandedSections.includes(name);
  const visibleCrops = isCollapsed ? crops.slice(0, COLLAPSED_CROP_COUNT) : crops;
  return [
    { type: 'title', key: name, title, cropCount: crops.length },
    note && { type: 'note', key: `${name}Note`, note },
    ...visibleCrops.map((crop) => toCropItem(name, Cell, crop)),
    isCollapsed && { type: 'expand', key: `${name}Expand`, name, cropCount: crops.length },
  ].filter(Boolean);
};

const explainNoCommonCrops = ({ t }, products) => {
  const names = products.filter(({ uses }) => uses.length === 0).map(({ tradeName }) => tradeName);
  if (names.length === 0) return t('compare_no_common_crops');
  return t('compare_no_use_table', { count: names.length, name: names[0] });
};

/**
 * Builds the list items that compare attributes and uses, each with a `type` and a unique `key`.
 * @param {object} translator - The result of `useTranslation`.
 * @param {object[]} products - Two products.
 * @param {{cropId?: string, pestId?: string, expandedSections: string[]}} options
 */
export const buildProductItems = (translator, products, { cropId, pestId, expandedSections }) => {
  const commonCrops = alignCommonCrops(products, cropId);
  const section = {
    name: 'crops',
    title: translator.t('compare_common_crops'),
    note: commonCrops.length === 0 && explainNoCommonCrops(translator, products),
    crops: commonCrops,
    Cell: DosesCell,
  };
  return [
    ...buildCommonUseItems(commonCrops, { cropId, pestId }),
    ...buildAttributeItems(translator, products),
    ...buildSectionItems(section, expandedSections),
  ];
};

/** Builds the list items that compare `limitLists`, the residue limits of two products. */
export const buildResidueItems = (translator, limitLists, { cropId, expandedSections }) => {
  const { t } = translator;
  const limits = limitLists.flat();
  const section = {
    name: 'residues',
    title: t('product_residues'),
    note: limits.length === 0 ? t('not_available') : formatResidueNote(translator, limits),
    crops: alignResidueLimits(limitLists, cropId),
    Cell: ResiduesCell,
  };
  return buildSectionItems(section, expandedSections);
};
