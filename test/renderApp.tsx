import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { createTestServices } from './createTestServices';

/** Screen tests run on fake timers; this runs the timers and promises due within durationMs. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await advanceTime();
  return services;
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function openTab(name: string) {
  await pressControl('tab', name);
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}

export async function pressRadio(name: string | RegExp) {
  await pressControl('radio', name);
}

export async function selectOption(fieldName: string, optionName: string) {
  await pressControl('combobox', fieldName);
  await pressRadio(optionName);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function submitEquation(inputText: string) {
  await fillField('Equation', inputText);
  await pressButton('Balance');
}
