import { setTimeout as sleep } from 'node:timers/promises';

import { passGate } from './world.js';

export async function startSolo(phone) {
  await phone.tap('Start solo drive');
  await passGate(phone);
}

export async function stopSolo(phone) {
  await phone.tap(/^Stop/);
  await phone.sees('Drive summary');
}

export async function signUp(phone, { email, password = 'over the pass', name }) {
  await phone.tab('Sign up').click();
  await phone.fill('E-mail address', email);
  await phone.fill('Password', password);
  await phone.tap('Create account');
  await giveName(phone, name);
}

export async function giveName(phone, name) {
  await phone.fill('Your name', name);
  await phone.tap('Continue');
}

export async function addVehicle(phone, { name = 'Estate', capacity = '50' } = {}) {
  await phone.tap('Add a vehicle');
  await phone.fill('Vehicle name', name);
  await phone.fill('Tank capacity', capacity);
  await phone.tap('Save vehicle');
  await phone.button('Save vehicle').waitFor({ state: 'hidden' });
}

export async function signOut(phone) {
  await phone.tab('Settings').click();
  await phone.tap('Sign out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await phone.button('Sign in').waitFor();
}

export async function longPressMap(phone) {
  const { x, y, width, height } = await phone.testId('map').last().boundingBox();
  await phone.page.mouse.move(x + width / 2, y + height / 2);
  await phone.page.mouse.down();
  await sleep(1000);
  await phone.page.mouse.up();
}
