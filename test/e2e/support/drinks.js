export function getPortionPicker(page) {
  return page.getByRole('dialog', { name: 'Portion' });
}

/** Returns the drink rows of the Log Drink section with this `title`. */
export function getDrinkRows(page, title) {
  return page
    .getByRole('group', { name: title, exact: true })
    .getByRole('button', { name: / ml / });
}

/** Fills the Custom form's fields, given by label, and saves it. */
export async function saveDrinkForm(app, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await app.fillField(label, text);
  await app.tapButton('Save drink');
}
