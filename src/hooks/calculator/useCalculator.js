import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  applyLabelUse,
  EMPTY_CALCULATOR_FORM,
  getCalculatorSchema,
  toPresetFormValues,
} from '../../domain/dose/calculatorForm.js';
import { useProduct } from '../product/useProduct.js';

/** Typing 0.5 passes through the invalid values `0` and `0.`, which should not flash an error. */
const ERROR_DELAY_MS = 600;

const resolveForm = (values, ...resolverArgs) =>
  zodResolver(getCalculatorSchema(values))(values, ...resolverArgs);

const findUse = (product, useId) => product?.uses.find((use) => use.id === useId);

/**
 * Holds the calculator's form and `selection`, the `{productId, tradeName, useId}` that its dose
 * belongs to. `product` and `use` follow catalog updates, which never change the form's values.
 */
export const useCalculator = (initialProduct, initialUseId) => {
  const [selection, setSelection] = useState({
    productId: initialProduct?.id,
    tradeName: initialProduct?.tradeName,
    useId: initialUseId,
  });
  const productQuery = useProduct(selection.productId);
  const product = productQuery.data;
  const form = useForm({
    defaultValues: applyLabelUse(EMPTY_CALCULATOR_FORM, findUse(initialProduct, initialUseId)),
    resolver: resolveForm,
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
  });

  const selectProduct = (summary) => {
    if (summary?.id === selection.productId) return;
    // A dose never passes from one product to another.
    if (selection.productId) form.reset({ ...form.getValues(), dose: '' });
    setSelection({ productId: summary?.id, tradeName: summary?.tradeName });
  };

  const selectUse = (use) => {
    setSelection({ ...selection, useId: use.id });
    form.reset(applyLabelUse(form.getValues(), use));
  };

  const loadPreset = (preset) => {
    const { productId, tradeName, useId } = preset;
    setSelection({ productId, tradeName, useId });
    form.reset(toPresetFormValues(preset));
  };

  const loadPresetWithoutDose = (preset) => {
    const { dose, doseUnit } = form.getValues();
    form.reset({ ...toPresetFormValues(preset), dose, doseUnit });
  };

  return {
    form,
    selection,
    productQuery,
    product,
    use: findUse(product, selection.useId),
    selectProduct,
    selectUse,
    loadPreset,
    loadPresetWithoutDose,
  };
};
