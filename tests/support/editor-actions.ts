import { pressButton, typeText } from './user-actions';

export async function enterJobDetails(title = 'Refit staff washroom', client = 'Harbour Bakery') {
  typeText('Job title', title);
  await pressButton(/^Client, /);
  typeText('Client name', client);
  await pressButton('Done');
}

/** Adds a cost through the sheet. `fields` maps input labels to the text to type. */
export async function addCost(buttonName, fields) {
  await pressButton(buttonName);
  await submitCost(fields);
}

export async function submitCost(fields) {
  for (const [label, text] of Object.entries(fields)) typeText(label, text);
  await pressButton(/^Add [£\d]/);
}

/** Enters 10 h at 50, materials 300, overhead 100 and other 100, at a margin of 25 %. */
export async function enterWashroomEstimate() {
  await addCost('Add labour', { Hours: '10', 'Hourly rate': '50' });
  await addCost('Add material', { 'Cost each': '300' });
  await addCost('Add overhead', { 'Cost each': '100' });
  await addCost('Add other cost', { 'Cost each': '100' });
  typeText('Target margin', '25');
}
