export function addSkip(records, { id, moment }) {
  return { put: { skips: [{ id, ...moment }] } };
}

export function deleteSkip(records, id) {
  return { remove: { skips: [id] } };
}
