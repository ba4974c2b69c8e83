import { AccessibilityInfo, Keyboard } from 'react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTranslator, resolveLanguage } from '../../src/i18n/translator.js';
import { getDeviceInfo } from '../../src/platform/device.js';
import { sqlite } from '../../src/platform/sqlite.js';
import { openUserDatabase } from '../../src/services/database/openUserDatabase.js';
import { findProductId, findUseId } from '../support/realProducts.js';
import { buildPreset, insertUserData } from '../support/userData.js';
import { findElement, openRoute, pressElement, renderApp, WAIT_OPTIONS } from './appDriver.js';

const { t } = createTranslator(resolveLanguage(getDeviceInfo().locale));

const fillInput = async (testID, text) => fireEvent.changeText(await findElement(testID), text);

const openLabelDose = () => {
  const productId = findProductId('Decis Forte');
  return openRoute('Calculator', { productId, useId: findUseId(productId, 'maiz') });
};

const submitEmptyClientForm = async () => {
  await openRoute('ClientForm', {});
  await pressElement('SaveButton');
  const errorText = await screen.findByRole('alert', {}, WAIT_OPTIONS);
  return errorText.props.children;
};

const waitForAnnouncement = (expectedText) =>
  waitFor(
    () => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedText),
    WAIT_OPTIONS,
  );

test('a remounted root, as in a recreated Android activity, reuses the open databases', async () => {
  renderApp();
  await findElement('ExampleQuery');
  screen.unmount();
  const openDatabase = jest.spyOn(sqlite, 'openDatabase');

  renderApp();
  await findElement('ExampleQuery');

  expect(openDatabase).not.toHaveBeenCalled();
});

test('deleting a preset asks in the modal that is already presented', async () => {
  await insertUserData(await openUserDatabase(sqlite), { calcPresets: [buildPreset()] });
  await openRoute('Calculator');
  await pressElement('PresetsButton');
  const presentedModal = screen.UNSAFE_getByType('Modal');

  await pressElement('DeletePresetButton');
  await findElement('ConfirmMessage');

  expect(screen.UNSAFE_getByType('Modal') === presentedModal).toBe(true);
});

test('opening the preset name panel dismisses the keyboard', async () => {
  await openLabelDose();
  await fillInput('AreaInput', '2');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressElement('SavePresetButton');
  await findElement('PresetNameInput');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test.each(['requestClose', 'accessibilityEscape'])('a panel closes on %s', async (eventName) => {
  await openRoute('Calculator');
  await pressElement('DoseUnitField');

  fireEvent(await findElement('DoseUnitPanel'), eventName);

  expect(screen.queryByTestId('DoseUnitPanel')).not.toBeOnTheScreen();
});

test('a screen reader announces a dose above the label', async () => {
  await openLabelDose();
  await fillInput('AreaInput', '2');

  await fillInput('DoseInput', '900');

  await waitForAnnouncement(t('dose_range_above_title'));
});

test('a screen reader announces a field error', async () => {
  const errorMessage = await submitEmptyClientForm();

  await waitForAnnouncement(expect.stringContaining(errorMessage));
});

test('an invalid input has its error as the accessibility hint', async () => {
  const errorMessage = await submitEmptyClientForm();

  expect(await findElement('NameInput')).toHaveProp('accessibilityHint', errorMessage);
});
