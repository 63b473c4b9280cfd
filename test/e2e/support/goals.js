/** Returns a stored goal for a sample history. It is active unless `fields` say otherwise. */
export function createGoal(name, targetAmount, fields = {}) {
  return {
    id: name.toLowerCase(),
    name,
    targetAmount,
    currency: 'GBP',
    photoUri: null,
    createdAt: '2026-12-01T12:00:00.000Z',
    active: true,
    completedAt: null,
    keptAmount: 0,
    ...fields,
  };
}

/** Returns a sample history with one finished day for each can avoided, at 2.50 a can. */
export function createSavingsSample(savedAmount, goals = []) {
  const dayCount = savedAmount / 2.5;
  return { dayCount, dailyUsage: Array(dayCount).fill(1), goals };
}

export async function launchOnSavings(app, sample, devValues) {
  await app.launch({ sample, devValues });
  await app.openTab('Savings');
}

export async function fillGoalForm(app, name, amountText) {
  await app.fillField('What are you saving for?', name);
  await app.fillField('How much is it?', amountText);
}
