/** Keeps the published timelines for the panel to draw. */
export function createWidgetsStandIn() {
  const listeners = new Set();
  let publishedTimelines = null;

  return {
    async publishTimelines(timelines) {
      publishedTimelines = timelines;
      listeners.forEach(listener => listener());
    },
    getTimelines: () => publishedTimelines,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
