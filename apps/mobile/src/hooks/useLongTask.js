import { useState } from 'react';

// A timer that is set in an animation frame fires after that frame has been drawn.
function waitForNextFrame() {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/**
 * Returns `[runTask, isRunning]` for an async `task` that needs a spinner.
 * `runTask()` lets a frame show `isRunning` before the task blocks the JavaScript thread.
 */
export function useLongTask(task) {
  const [isRunning, setIsRunning] = useState(false);

  async function runTask() {
    setIsRunning(true);
    await waitForNextFrame();
    try {
      return await task();
    } finally {
      setIsRunning(false);
    }
  }

  return [runTask, isRunning];
}
