import type { Locator, Page } from '@playwright/test';
import { captureState } from '../captureState';
import { fillFields, openAmountTool, openComposition } from '../courseToolActions';
import { fillField, pressButton, submitEquation } from '../previewTest';

function scrollTo(locator: Locator, block: 'start' | 'end') {
  return locator.evaluate(
    (element, position) => element.scrollIntoView({ block: position }),
    block,
  );
}

function revealAlert(page: Page) {
  return page.getByRole('alert').last().locator('../..').scrollIntoViewIfNeeded();
}

function scrollToSteps(page: Page, block: 'start' | 'end') {
  return scrollTo(page.getByRole('heading', { name: 'Steps' }), block);
}

async function showEnthalpy(page: Page, inputText: string) {
  await submitEquation(page, inputText);
  await scrollTo(
    page.getByRole('heading', { name: 'Reaction enthalpy' }).locator('../..'),
    'start',
  );
}

captureState('enthalpy-exothermic', page => showEnthalpy(page, 'CH4 + O2 -> CO2 + H2O'), {
  isMain: true,
});
captureState('enthalpy-endothermic', page => showEnthalpy(page, 'NaHCO3 -> Na2CO3 + H2O(g) + CO2'));
captureState('enthalpy-missing', page => showEnthalpy(page, 'C4H8 + HCl(aq) -> C4H9Cl'), {
  isMain: true,
});

captureState('convert-empty', page => openAmountTool(page, 'ethanol', 'Convert'));
captureState(
  'convert-result',
  async page => {
    await openAmountTool(page, 'ethanol', 'Convert');
    await fillField(page, 'Amount', '25');
  },
  { isMain: true },
);
captureState('convert-gas', async page => {
  await openAmountTool(page, 'carbon dioxide', 'Convert');
  await fillField(page, 'Amount', '0.0004');
});
captureState('convert-invalid', async page => {
  await openAmountTool(page, 'K3Co(CO3)3', 'Convert');
  await fillField(page, 'Amount', '-2');
  await revealAlert(page);
});

captureState('prepare-empty', page => openAmountTool(page, 'glucose', 'Prepare'));
captureState(
  'prepare-result',
  async page => {
    await openAmountTool(page, 'glucose', 'Prepare');
    await fillFields(page, { Concentration: '0.3', 'Volume of solution': '500' });
    await scrollToSteps(page, 'end');
  },
  { isMain: true },
);
captureState('prepare-invalid', async page => {
  await openAmountTool(page, 'glucose', 'Prepare');
  await fillFields(page, {
    Concentration: '0.3',
    'Volume of solution': '500',
    'Mass of solute': '5',
  });
  await revealAlert(page);
});

captureState('dilute-empty', page => openAmountTool(page, 'sodium hydroxide', 'Dilute'));
captureState('dilute-result', async page => {
  await openAmountTool(page, 'sodium hydroxide', 'Dilute');
  await fillFields(page, {
    'Stock concentration': '6',
    'Final concentration': '0.1',
    'Final volume': '250',
  });
  await scrollTo(page.getByRole('listitem').last(), 'end');
});
captureState('dilute-refused', async page => {
  await openAmountTool(page, 'sodium hydroxide', 'Dilute');
  await fillFields(page, {
    'Stock concentration': '1',
    'Final concentration': '2',
    'Final volume': '250',
  });
  await revealAlert(page);
});

captureState('composition-empty', page => openComposition(page), { isMain: true });
captureState(
  'composition-result',
  async page => {
    await openComposition(page);
    await pressButton(page, 'Vitamin C');
    await scrollToSteps(page, 'end');
  },
  { isMain: true },
);
captureState('composition-steps', async page => {
  await openComposition(page);
  await pressButton(page, 'Vitamin C');
  await scrollToSteps(page, 'start');
});
captureState('composition-uncertain', async page => {
  await openComposition(page, { C: '42.1', H: '6.4', O: '51.5' });
  await revealAlert(page);
});
captureState('composition-wrong-total', async page => {
  await openComposition(page, { C: '40', H: '6.7' });
  await revealAlert(page);
});
captureState('composition-no-fit', async page => {
  await openComposition(page, { Fe: '70.95', O: '29.05' });
  await revealAlert(page);
});
captureState('composition-invalid', async page => {
  await openComposition(page, { Xq: '40', H: '140' });
  await page.getByRole('alert').nth(1).waitFor();
});
