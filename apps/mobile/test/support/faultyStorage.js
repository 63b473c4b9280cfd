/**
 * Wraps `storage` so that a test can break its writes. Each key of a multi-key call is a write of
 * its own, as on iOS. `injectFault(kind, writeIndex)` breaks the write at that zero-based index:
 * - 'reject': that write rejects and stores nothing
 * - 'rejectAfterStoring': that write is stored, yet rejects
 * - 'rejectRemaining': that write and all later ones reject, as with a full disk or a killed process
 */
export function createFaultyStorage(storage) {
  let fault = null;
  let writeCount = 0;

  async function runWrite(write) {
    const writeIndex = writeCount++;
    const isAfterFault = fault?.kind === 'rejectRemaining' && writeIndex > fault.writeIndex;
    if (writeIndex !== fault?.writeIndex && !isAfterFault) return write();

    if (fault.kind === 'rejectAfterStoring') await write();
    throw new Error('Injected write failure');
  }

  const faultyStorage = {
    ...storage,
    setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
    removeItem: key => runWrite(() => storage.removeItem(key)),
    async multiSet(pairs) {
      for (const [key, value] of pairs) await faultyStorage.setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await faultyStorage.removeItem(key);
    },

    injectFault(kind, writeIndex = 0) {
      fault = { kind, writeIndex };
      writeCount = 0;
    },
    clearFault() {
      fault = null;
    },
    getWriteCount: () => writeCount,
  };
  return faultyStorage;
}

export const FAULT_KINDS = ['reject', 'rejectAfterStoring', 'rejectRemaining'];
